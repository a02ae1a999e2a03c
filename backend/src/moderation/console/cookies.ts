import { HttpStatus } from '@nestjs/common';
import { doubleCsrf } from 'csrf-csrf';
import type { CookieOptions, Request, RequestHandler } from 'express';
import type { Secrets } from '../../common/secrets.service.js';
import { renderView } from '../../common/views.js';
import type { Settings } from '../../config/settings.js';

export const SIGN_IN_COOKIE = 'cuetown.moderator';
const CSRF_COOKIE = 'cuetown.csrf';

export const cookieOptions = (settings: Settings) =>
  ({
    httpOnly: true,
    sameSite: 'lax',
    secure: new URL(settings.PUBLIC_URL).protocol === 'https:',
    path: '/moderation',
  }) satisfies CookieOptions;

/** cookie-parser reads a value that starts with `j:` as JSON, so a cookie is not always text. */
export function cookieText({ cookies }: Request, name: string): string {
  const value: unknown = cookies[name];
  return typeof value === 'string' ? value : '';
}

const STALE_FORM = {
  title: 'That form has expired',
  paragraphs: ['Nothing was changed. Open the console again, and try once more.'],
  action: { label: 'Open the console', url: '/moderation' },
};

/** Refuses a form that lacks the token which this browser was given for this sign-in. */
export function csrfProtection(settings: Settings, secrets: Secrets): RequestHandler {
  const { doubleCsrfProtection } = doubleCsrf({
    cookieName: CSRF_COOKIE,
    cookieOptions: cookieOptions(settings),
    getSecret: () => secrets.digest('key', 'csrf'),
    getSessionIdentifier: (request) => cookieText(request, SIGN_IN_COOKIE),
    getCsrfTokenFromRequest: ({ body }) => (body as { csrf?: string } | undefined)?.csrf,
  });
  return (request, response, next) => {
    Object.assign(request.cookies, { [CSRF_COOKIE]: cookieText(request, CSRF_COOKIE) });
    doubleCsrfProtection(request, response, (refusal?: unknown) => {
      if (refusal) response.status(HttpStatus.FORBIDDEN).send(renderView('message', STALE_FORM));
      else next();
    });
  };
}
