import type { Acknowledgement, ErrorReply, ServerEvents } from '@cuetown/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { i18n } from '../i18n';
import { device } from '../platform/device';
import { currentSession } from '../store/sessionStore';
import { Failure } from '../utils/failure';
import { renewTokens } from './api';
import { recheckNetwork, REQUEST_TIMEOUT_MS } from './network.service';

/** The server's events, and `connect` each time the socket comes up. */
export type SocketEvents = ServerEvents & { connect: undefined };

const RECONNECT_DELAY_MS = 1000;

let socket: Socket | undefined;
let isEnabled = false;
let handshakeToken: string | undefined;

/** Socket.IO reconnects with backoff by itself, except after the server has rejected or closed the connection. */
function scheduleReconnect(): void {
  setTimeout(() => isEnabled && socket?.connect(), RECONNECT_DELAY_MS * (1 + Math.random()));
}

function reconnectWithoutBackoff(): void {
  if (isEnabled) socket?.disconnect().connect();
}

function createSocket(): Socket {
  const created = io(device().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 15_000,
    auth: (send) => send({ token: (handshakeToken = currentSession()?.accessToken) }),
  });
  created.on('connect_error', (error: Error & { data?: ErrorReply }) => {
    if (error.data?.statusCode === 401)
      renewTokens(handshakeToken).then(scheduleReconnect, scheduleReconnect);
    else if (!created.active) scheduleReconnect();
  });
  created.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect();
    else if (reason !== 'io client disconnect') recheckNetwork();
  });
  // After an outage `connected` can be true for a dead connection, until the heartbeat times out.
  onlineManager.subscribe((isOnline) => {
    if (isOnline) reconnectWithoutBackoff();
  });
  focusManager.subscribe((isFocused) => {
    if (isFocused && !created.connected) reconnectWithoutBackoff();
  });
  return created;
}

const getSocket = () => (socket ??= createSocket());

export const socketService = {
  /** Keeps the socket up until the returned function is called. */
  open(): () => void {
    isEnabled = true;
    getSocket().connect();
    return () => {
      isEnabled = false;
      getSocket().disconnect();
    };
  },

  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): () => void {
    getSocket().on<string>(name, listener);
    return () => void getSocket().off<string>(name, listener);
  },

  /** Sends an event and waits for its acknowledgement. Nothing is buffered, so it cannot go out under a later sign-in. */
  async ask<Reply>(name: string, payload: object): Promise<Reply> {
    const sent = getSocket().connected
      ? getSocket().timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload)
      : undefined;
    const answer = (await sent?.catch(() => undefined)) as Acknowledgement<Reply> | undefined;
    if (!answer) throw new Failure(i18n.t('common.failure.network'));
    if (!answer.ok) throw new Failure(answer.error.message, answer.error);
    return answer;
  },
};
