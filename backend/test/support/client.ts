import { once } from 'node:events';
import sharp from 'sharp';
import { io } from 'socket.io-client';

export const plainPhoto = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: 'seagreen' } })
    .jpeg()
    .toBuffer();

/** Calls the API over HTTP, as one signed-in device or as nobody. */
export class Client {
  id: string;
  email: string;
  refreshToken: string;

  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** Answers `{status, body, headers}`, whatever the status. `path` may be a whole URL. */
  async call(method: string, path: string, payload?: unknown, headers = {}) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const body = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes;
    return { status: response.status, body, headers: response.headers };
  }

  /** Answers the body, and throws unless the call succeeded. */
  async ok(method: string, path: string, payload?: unknown) {
    const { status, body } = await this.call(method, path, payload);
    if (status >= 300)
      throw Object.assign(new Error(`${method} ${path} gave ${status}: ${body.message}`), body);
    return body;
  }

  get = (path: string, query?: object) =>
    this.ok('GET', query ? `${path}?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}` : path);
  post = (path: string, payload?: unknown) => this.ok('POST', path, payload);
  put = (path: string, payload?: unknown) => this.ok('PUT', path, payload);
  patch = (path: string, payload?: unknown) => this.ok('PATCH', path, payload);
  delete = (path: string, payload?: unknown) => this.ok('DELETE', path, payload);
  status = async (method: string, path: string, payload?: unknown) =>
    (await this.call(method, path, payload)).status;

  /** Every item of a list, page after page. */
  async all(path: string, query = {}) {
    const items = [];
    let cursor;
    do {
      const page = await this.get(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async upload(bytes?: Uint8Array, name = 'photo.jpg') {
    const form = new FormData();
    form.append('file', new Blob([bytes ?? (await plainPhoto())]), name);
    return this.post('/media', form);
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
