import { runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import type { databaseOptions } from '../config/database.js';

/** Connects and migrates. Servers that start together take turns. */
export async function openDatabase(options: ReturnType<typeof databaseOptions>): Promise<DataSource> {
  const source = await new DataSource(options).initialize();
  await source.transaction(async (turn) => {
    await turn.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await source.runMigrations();
    await runMigrations({ connectionString: options.url });
  });
  return source;
}
