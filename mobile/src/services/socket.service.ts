import type { Acknowledgement, ErrorReply, ServerEvents } from '@cuetown/contract';
import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { i18n } from '../i18n';
import { device } from '../platform/device';
import { currentSession } from '../store/sessionStore';
import { Failure } from '../utils/failure';
import { renewTokens } from './api';
import { recheckNetwork } from './network.service';

/** The server's events, and `connect` each time the socket comes up. */
export type SocketEvents = ServerEvents & { connect: undefined };

const REOPEN_MS = 1000;

let socket: Socket | undefined;
let wanted = false;
let offeredToken: string | undefined;

/** Socket.IO reconnects with backoff by itself, except after the server has turned it away. */
function reopenSoon(): void {
  setTimeout(() => wanted && socket?.connect(), REOPEN_MS * (1 + Math.random()));
}

function createSocket(): Socket {
  const created = io(device().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 15_000,
    auth: (send) => send({ token: (offeredToken = currentSession()?.accessToken) }),
  });
  created.on('connect_error', (error: Error & { data?: ErrorReply }) => {
    if (error.data?.statusCode === 401) renewTokens(offeredToken).then(reopenSoon, reopenSoon);
    else if (!created.active) reopenSoon();
  });
  created.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reopenSoon();
    else if (wanted) recheckNetwork();
  });
  // Back online, there is no need to sit out the backoff.
  onlineManager.subscribe(
    (online) => online && wanted && !created.connected && created.disconnect().connect(),
  );
  return created;
}

const theSocket = () => (socket ??= createSocket());

export const socketService = {
  /** Keeps the socket up until the returned function is called. */
  open(): () => void {
    wanted = true;
    theSocket().connect();
    return () => {
      wanted = false;
      theSocket().disconnect();
    };
  },

  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): () => void {
    theSocket().on<string>(name, listener);
    return () => void theSocket().off<string>(name, listener);
  },

  /** Sends an event and waits for its acknowledgement. Nothing is buffered, so it cannot go out under a later sign-in. */
  async ask<Reply>(name: string, payload: object): Promise<Reply> {
    const sent = theSocket().connected ? theSocket().timeout(15_000).emitWithAck(name, payload) : undefined;
    const answer = (await sent?.catch(() => undefined)) as Acknowledgement<Reply> | undefined;
    if (!answer) throw new Failure(i18n.t('common.failure.network'));
    if (!answer.ok) throw new Failure(answer.error.message, answer.error);
    return answer;
  },
};
