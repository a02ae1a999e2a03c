import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';
import { TCP_KEEPALIVE } from '../config/database.js';
import { Settings } from '../config/settings.js';

/** Connections for listeners and job locks, which are held too long to come from the pool that serves requests. */
@Injectable()
export class BackgroundPool extends Pool implements OnApplicationShutdown {
  constructor(settings: Settings) {
    super({
      connectionString: settings.DATABASE_URL,
      max: 6,
      connectionTimeoutMillis: 10_000,
      ...TCP_KEEPALIVE,
      application_name: 'cuetown',
    });
    const warn = (error: Error) =>
      Logger.warn(`A database connection broke: ${error.message}`, 'BackgroundPool');
    this.on('error', warn).on('connect', (client) => client.on('error', warn));
  }

  onApplicationShutdown(): Promise<void> {
    return this.end();
  }
}
