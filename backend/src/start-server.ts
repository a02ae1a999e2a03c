import { fileURLToPath } from 'node:url';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { pino } from 'pino';
import { AppModule } from './app.module.js';
import { serveApiDocs } from './common/http/api-docs.js';
import { ErrorFilter } from './common/http/error.filter.js';
import { FixedPrototypeAdapter } from './common/http/fixed-prototype.adapter.js';
import { BODY_LIMIT_KB } from './common/http/input-limits.js';
import { nestLogger, requestLog } from './common/http/logging.js';
import { validationPipe } from './common/http/validation.js';
import type { Settings } from './config/settings.js';
import { SettingsModule } from './config/settings.module.js';
import { PostgresIoAdapter } from './realtime/postgres-io.adapter.js';
import { NotFoundPageFilter } from './web/not-found-page.filter.js';

/** Replies are personal, so no HTTP cache keeps one unless its route says so. */
const noStore: RequestHandler = (_, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export async function startServer(settings: Settings): Promise<NestExpressApplication> {
  const log = pino({ level: settings.LOG_LEVEL, base: null });
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [SettingsModule.of(settings)] },
    new FixedPrototypeAdapter(),
    { logger: nestLogger(log), abortOnError: false, bodyParser: false },
  );
  app.set('trust proxy', settings.TRUST_PROXY).set('etag', false);
  app.useStaticAssets(fileURLToPath(new URL('../views/fonts', import.meta.url)), {
    prefix: '/fonts',
    maxAge: '30d',
  });
  app.use(requestLog(log), noStore);
  app.use(
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  if (settings.CORS_ORIGINS) app.enableCors({ origin: settings.CORS_ORIGINS.split(/ ?, ?/), maxAge: 3600 });
  app.useBodyParser('json', { limit: BODY_LIMIT_KB * 1024 });
  app.useBodyParser('urlencoded', { limit: BODY_LIMIT_KB * 1024, extended: false });
  app.useGlobalPipes(validationPipe).useGlobalFilters(new ErrorFilter(), new NotFoundPageFilter());
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  serveApiDocs(app);
  await app.listen(settings.PORT, settings.HOST);
  log.info(`Cuetown listens at ${await app.getUrl()}`);
  return app;
}
