import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { toErrorReply } from './error-reply.js';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const reply = toErrorReply(error);
    if (response.headersSent) response.destroy();
    else response.status(reply.statusCode).type('json').json(reply);
  }
}
