import type { Acknowledgement, ServerEvents } from '@cuetown/contract';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import { assertCanWrite, assertHasProfile, type Caller, type Viewer } from '../accounts/caller.js';
import { SessionsService, SignOutListener } from '../accounts/sessions.service.js';
import { Db } from '../common/db.service.js';
import { toErrorReply } from '../common/http/error-reply.js';

/** Signs sockets in and delivers events. A socket is in its account's room and its sign-in's, and can join no other. */
@WebSocketGateway()
export class RealtimeGateway extends SignOutListener implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() private readonly server!: Server;

  constructor(
    private readonly db: Db,
    private readonly sessions: SessionsService,
  ) {
    super();
  }

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.sessions.identify(socket.handshake.auth.token).then(
        (caller) => {
          socket.data = caller;
          next();
        },
        (error) => {
          const data = toErrorReply(error);
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
  }

  async handleConnection(socket: Socket): Promise<void> {
    const { id, sessionId } = socket.data as Caller;
    await socket.join([id, sessionId]);
    // A sign-out during the handshake found no socket to close.
    await this.sessions.callerOf(sessionId).catch(() => socket.disconnect(true));
  }

  /** Delivers to every device of these users, once the surrounding transaction has committed. */
  emit<Name extends keyof ServerEvents>(userIds: string[], name: Name, payload: ServerEvents[Name]): void {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (userIds.length > 0) this.db.afterCommit(() => this.server.to(userIds).emit(name, payload));
  }

  onSignedOut(sessionIds: string[]): void {
    if (sessionIds.length > 0) this.db.afterCommit(() => this.server.in(sessionIds).disconnectSockets(true));
  }

  /** Runs a socket's write under the same access rules as an HTTP write, and makes its acknowledgement. */
  async answer<Reply>(
    socket: Socket,
    write: (viewer: Viewer) => Promise<Reply>,
  ): Promise<Acknowledgement<Reply>> {
    try {
      const caller = await this.sessions.callerOf((socket.data as Caller).sessionId);
      assertCanWrite(caller);
      assertHasProfile(caller);
      return { ok: true, ...(await write(caller)) };
    } catch (error) {
      return { ok: false, error: toErrorReply(error) };
    }
  }
}
