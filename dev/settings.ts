import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { databaseName } from './database.js';

const { env } = process;

/** This computer's address on the local network, for a phone. Without it, only this computer can connect. */
export const lanHost = env.DEV_HOST;

export const ports = {
  PORT: env.PORT ?? '3000',
  APP_PORT: env.APP_PORT ?? '8081',
  INBOX_PORT: env.INBOX_PORT ?? '1080',
  SMTP_PORT: env.SMTP_PORT ?? '1025',
};

export const addresses = {
  api: `http://${lanHost ?? '127.0.0.1'}:${ports.PORT}`,
  app: `http://localhost:${ports.APP_PORT}`,
  phone: `exp://${lanHost}:${ports.APP_PORT}`,
  inbox: `http://127.0.0.1:${ports.INBOX_PORT}`,
};

/** Made once per checkout, so that sign-ins outlive a restart. */
function secret(): string {
  const path = '.data/secret';
  mkdirSync('.data', { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

export function serverEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${ports.SMTP_PORT}?ignoreTLS=true`,
    MAIL_FROM: 'Cuetown <hello@cuetown.test>',
    CONTACT_EMAIL: 'help@cuetown.test',
    JWT_SECRET: secret(),
    PUBLIC_URL: addresses.api,
    MEDIA_DIR: resolve('.data/media', databaseName(databaseUrl)),
    PLACES_FILE: resolve('dev/demo/data/places.json'),
    HOST: lanHost ? '0.0.0.0' : '127.0.0.1',
    PORT: ports.PORT,
    LOG_LEVEL: env.LOG_LEVEL ?? 'warn',
    APP_URL: env.APP_URL ?? (lanHost ? `${addresses.phone}/--/` : `${addresses.app}/`),
    CORS_ORIGINS: ['localhost', '127.0.0.1', lanHost]
      .filter(Boolean)
      .map((host) => `http://${host}:${ports.APP_PORT}`)
      .join(),
  };
}
