import { HttpStatus } from '@nestjs/common';
import type { Response } from 'express';
import type { CallerRequest } from '../../accounts/caller.js';
import { Refusal } from '../../common/refusal.js';
import { renderView } from '../../common/views.js';
import { fileName, thumbnailName } from '../../media/media-files.service.js';
import { OUTCOMES, words } from './wording.js';

export function show(response: Response, view: string, data: object = {}): void {
  const { query, caller, csrfToken }: CallerRequest = response.req;
  const outcome = Object.entries(OUTCOMES).find(([name]) => name === query.done)?.[1];
  const frame = {
    words,
    fileName,
    thumbnailName,
    outcome,
    moderatorId: caller?.id,
    csrf: csrfToken?.(),
    isLaterPage: !!query.cursor,
  };
  response.send(renderView(`moderation/${view}`, { ...frame, ...data }));
}

/** Shows a refused form again as it was typed, with each fault beside its field. Any other error passes through. */
export function showRefused(response: Response, view: string, error: unknown, data: object = {}): void {
  if (!(error instanceof Refusal)) throw error;
  const { statusCode, message, fields } = error.reply;
  const typed = Object.entries(response.req.body as object);
  const values = Object.fromEntries(
    typed.filter(([name, value]) => name !== 'password' && typeof value === 'string'),
  );
  show(response.status(statusCode), view, { ...data, values, faults: fields, refusal: !fields && message });
}

/** Moves on after a form, so that reloading does not send it again. */
export function goTo(response: Response, path: string, done?: keyof typeof OUTCOMES): void {
  response.redirect(HttpStatus.SEE_OTHER, `/moderation${path}${done ? `?done=${done}` : ''}`);
}
