import {
  applyDecorators,
  Catch,
  Controller,
  UseFilters,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Response } from 'express';
import { OpenTo } from '../accounts/access.guard.js';
import { toErrorReply } from '../common/http/error-reply.js';
import { renderView } from '../common/views.js';

@Catch()
class ErrorPageFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { statusCode, message } = toErrorReply(error);
    const page = renderView('message', { title: 'That did not work', paragraphs: [message] });
    host.switchToHttp().getResponse<Response>().status(statusCode).send(page);
  }
}

/** A controller of pages for a browser: no bearer token, no API docs, and errors as pages. */
export const WebPages = (path = '') =>
  applyDecorators(
    Controller(path),
    ApiExcludeController(),
    OpenTo('anyone'),
    UseFilters(new ErrorPageFilter()),
  );
