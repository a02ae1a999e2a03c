import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { BackgroundPool } from '../common/background-pool.service.js';
import { BODY_LIMIT_KB } from '../common/http/input-limits.js';

/**
 * The two methods of `pool` that the adapter uses. It calls `connect` for its LISTEN connection, and again when that
 * connection ends, but never releases the ended one: each outage would take a pool slot for good.
 */
function createAdapterPool(pool: Pool, onReconnect: () => void): Pool {
  let hasConnected = false;
  async function connect() {
    const client = await pool.connect();
    client.once('end', () => client.release());
    if (hasConnected) onReconnect();
    hasConnected = true;
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as Pool;
}

/** Carries socket events between servers through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  constructor(private readonly app: INestApplication) {
    super(app);
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    // Events and sign-outs from other instances are lost while nothing listens. A disconnected client
    // authenticates again and fetches what it missed.
    const pool = createAdapterPool(this.app.get(BackgroundPool), () => server.local.disconnectSockets(true));
    const adapter = createAdapter(pool, {
      errorHandler: (error) => Logger.warn(error.message, PostgresIoAdapter.name),
    });
    const server: Server = super.createIOServer(port, {
      ...options,
      adapter,
      serveClient: false,
      maxHttpBufferSize: BODY_LIMIT_KB * 1024,
    });
    return server;
  }
}
