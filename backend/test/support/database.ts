import { randomBytes } from 'node:crypto';
import { administer, databaseName, findDatabase, withDatabaseName } from '../../../dev/database.js';

/** An empty throw-away database, or a copy of the one at `templateUrl`. */
export async function createDatabase(templateUrl?: string): Promise<string> {
  const url = withDatabaseName(
    templateUrl ?? (await findDatabase()),
    `cuetown_test_${randomBytes(6).toString('hex')}`,
  );
  const template = templateUrl ? databaseName(templateUrl) : 'template0';
  await administer(url, `CREATE DATABASE ${databaseName(url)} TEMPLATE ${template} ENCODING 'UTF8'`);
  // Test data need not survive a crash of PostgreSQL.
  await administer(url, `ALTER DATABASE ${databaseName(url)} SET synchronous_commit = off`);
  return url;
}

export const dropDatabase = (url: string) =>
  administer(url, `DROP DATABASE IF EXISTS ${databaseName(url)} WITH (FORCE)`);
