import { userInfo } from 'node:os';
import { Client } from 'pg';

/** PostgreSQL's usual local address, with the login that Homebrew and Postgres.app set up, then the one Docker does. */
const USUAL_URLS = [encodeURIComponent(userInfo().username), 'postgres:postgres'].map(
  (login) => `postgres://${login}@127.0.0.1:5432/cuetown_dev`,
);

export const withDatabaseName = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: name }).href;

export const databaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export async function runSql<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs SQL beside the database at this URL, as creating or dropping it needs. */
export const administer = (url: string, text: string, values?: unknown[]) =>
  runSql(withDatabaseName(url, 'postgres'), text, values);

/** The development database's URL, on a server that answers. Tests and benchmarks make their own databases beside it. */
export async function findDatabase(): Promise<string> {
  let failure = '';
  for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : USUAL_URLS) {
    try {
      await administer(url, 'SELECT');
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      failure = message || String(code);
    }
  }
  throw new Error(
    `Cannot reach PostgreSQL (${failure}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/cuetown_dev.`,
  );
}
