import { once } from 'node:events';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { ApiClient } from '../../../dev/api-client.js';

export const plainPhoto = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: 'seagreen' } })
    .jpeg()
    .toBuffer();

export class Client extends ApiClient {
  id: string;
  email: string;
  refreshToken: string;

  status = async (method: string, path: string, payload?: unknown) =>
    (await this.call(method, path, payload)).status;

  /** The same signed-in device, addressing another server instance. */
  withUrl(url: string): Client {
    const { id, email, refreshToken } = this;
    return Object.assign(new Client(url, this.accessToken), { id, email, refreshToken });
  }

  async upload(bytes?: Uint8Array, name?: string) {
    return super.upload(bytes ?? (await plainPhoto()), name);
  }

  /** An open socket, which keeps every event it got in `heard`, as `{name, payload}`. */
  async connect(url = this.url) {
    const socket = Object.assign(
      io(url, { auth: { token: this.accessToken }, transports: ['websocket'], reconnection: false }),
      { heard: [] },
    );
    socket.onAny((name, payload) => socket.heard.push({ name, payload }));
    await Promise.race([
      once(socket, 'connect'),
      once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
    ]);
    return socket;
  }
}
