import type { ErrorReply } from '@cuetown/contract';
import { HttpException, HttpStatus, Logger } from '@nestjs/common';
import { Refusal } from '../refusal.js';
import { BODY_LIMIT_KB } from './input-limits.js';

const DATABASE_AWAY =
  /^(08...|53...|55000|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
const CONNECTION_LOST = /connection terminated|not queryable|trying to connect|already released/i;
/** A row that the request relied on went away under it, or two requests crossed. */
const OVERTAKEN = /^(23503|40001|40P01)$/;

/** Turns anything thrown into the API's one error shape, and logs what was not expected. */
export function toErrorReply(error: unknown): ErrorReply {
  if (error instanceof Refusal) return error.reply;
  const { code = '', message, stack, status } = error as Error & { code?: string; status?: number };
  const statusCode = error instanceof HttpException ? error.getStatus() : (status ?? 500);
  if (statusCode === 413)
    return { statusCode, code: 'too_large', message: `A request can hold at most ${BODY_LIMIT_KB} KB` };
  if (statusCode < 500)
    return { statusCode, code: HttpStatus[statusCode]?.toLowerCase() ?? 'bad_request', message };

  // The stack alone: a failed query's other properties hold the user's data.
  Logger.error(stack, undefined, 'Request');
  if (OVERTAKEN.test(code)) {
    return {
      statusCode: 409,
      code: 'overtaken',
      message: 'Something changed at the same moment. Try again.',
    };
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return {
      statusCode: 503,
      code: 'database_unavailable',
      message: 'Cuetown cannot reach its database. Try again in a moment.',
    };
  }
  return { statusCode: 500, code: 'internal_error', message: 'Something went wrong on our side. Try again.' };
}
