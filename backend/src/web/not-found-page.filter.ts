import { Catch, NotFoundException, type ArgumentsHost } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ErrorFilter } from '../common/http/error.filter.js';
import { renderView } from '../common/views.js';

export const BROKEN_LINK_TEXT =
  'There is nothing at this address. If someone sent you the link, check that all of it was copied.';

/** Answers a request that matches no route with a page if it prefers HTML, and otherwise with the API's error. */
@Catch(NotFoundException)
export class NotFoundPageFilter extends ErrorFilter {
  override catch(error: NotFoundException, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    if (http.getRequest<Request>().accepts('json', 'html') !== 'html') return super.catch(error, host);
    const page = renderView('message', { title: 'Page not found', paragraphs: [BROKEN_LINK_TEXT] });
    http.getResponse<Response>().status(404).send(page);
  }
}
