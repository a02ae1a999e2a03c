import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export function nestLogger(log: Logger): LoggerService {
  const at =
    (level: 'debug' | 'warn' | 'error') =>
    (message: unknown, ...rest: unknown[]) =>
      log[level]({ context: rest.at(-1) }, String(message));
  return { log: at('debug'), warn: at('warn'), error: at('error') };
}

/** Logs a route's pattern and never its URL, whose query holds positions and tokens. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round((performance.now() - start) * 10) / 10;
      log.info({ method: request.method, route, status: response.statusCode, ms });
    });
    next();
  };
}
