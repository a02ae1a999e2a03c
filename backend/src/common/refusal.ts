import type { ErrorReply } from '@cuetown/contract';
import { HttpException } from '@nestjs/common';

/** A "no" whose message a person can read. The only error that features throw. */
export class Refusal extends HttpException {
  readonly reply: ErrorReply;

  constructor(statusCode: number, code: string, message: string, details: object = {}) {
    super(message, statusCode);
    this.reply = { statusCode, code, message, ...details };
  }
}

/** Hidden and missing things answer alike. */
export const notFound = (thing: string) => new Refusal(404, 'not_found', `This ${thing} is not available`);

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

export const invalid = (fields: Record<string, string>) =>
  new Refusal(
    400,
    'invalid_input',
    Object.entries(fields)
      .map(([name, fault]) => `${name}: ${fault}`)
      .join('; '),
    { fields },
  );

/** A refusal that the app shows beside one field. */
export const refuseField = (statusCode: number, code: string, field: string, message: string) =>
  new Refusal(statusCode, code, message, { fields: { [field]: message } });

/** For `.catch`: turns the violation of a unique index into a refusal. */
export const ifTaken =
  (refuse: () => Refusal) =>
  (error: Error & { code?: string }): never => {
    throw error.code === '23505' ? refuse() : error;
  };
