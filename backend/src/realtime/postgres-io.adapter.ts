import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server, ServerOptions } from 'socket.io';
import { BackgroundPool } from '../common/background-pool.service.js';
import { BODY_LIMIT_KB } from '../common/http/error-reply.js';

/** Carries socket events between servers through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  constructor(private readonly app: INestApplication) {
    super(app);
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    const adapter = createAdapter(this.app.get(BackgroundPool), {
      errorHandler: (error) => Logger.warn(error.message, PostgresIoAdapter.name),
    });
    return super.createIOServer(port, {
      ...options,
      adapter,
      serveClient: false,
      maxHttpBufferSize: BODY_LIMIT_KB * 1024,
    });
  }
}
