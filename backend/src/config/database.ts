import { fileURLToPath } from 'node:url';
import { DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';

/** Columns are snake_case, so that hand-written SQL needs no quotes. */
class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string): string {
    return property.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

const built = (pattern: string) => fileURLToPath(new URL(`../${pattern}`, import.meta.url));

/** Detects an idle connection whose peer went away without closing it, as after a failover. */
export const TCP_KEEPALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

export function databaseOptions(url: string, poolSize?: number) {
  return {
    type: 'postgres',
    url,
    poolSize,
    applicationName: 'cuetown',
    connectTimeoutMS: 10_000,
    // Every query here is short, so compiling one costs more than running it.
    extra: { options: '-c jit=off -c random_page_cost=1.1', idleTimeoutMillis: 300_000, ...TCP_KEEPALIVE },
    namingStrategy: new SnakeCaseColumns(),
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    entities: [built('*/entities/*.entity.js')],
    migrations: [built('migrations/*.js')],
  } satisfies DataSourceOptions;
}
