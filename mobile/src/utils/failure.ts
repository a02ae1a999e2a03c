import type { ErrorReply } from '@cuetown/contract';
import { i18n } from '../i18n';

/** An error whose message is fit to show. It has a `reply` when the server refused. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly reply?: ErrorReply,
  ) {
    super(message);
  }
}

export const replyOf = (error: unknown): ErrorReply | undefined =>
  error instanceof Failure ? error.reply : undefined;

/** The server's refusal, if it has this code. */
export function refusalWith<Reply extends ErrorReply>(
  code: Reply['code'],
  error: unknown,
): Reply | undefined {
  const reply = replyOf(error);
  return reply?.code === code ? (reply as Reply) : undefined;
}

export const isGone = (error: unknown): boolean => replyOf(error)?.statusCode === 404;

/** Whether sending the same request again could succeed. */
export const isPassing = (error: unknown): boolean => (replyOf(error)?.statusCode ?? 500) >= 500;

export const messageOf = (error: unknown): string =>
  error instanceof Failure ? error.message : i18n.t('common.failure.unknown');
