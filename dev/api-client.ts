import type { ErrorReply, Media, Page } from '@cuetown/contract';
import { FormData, request } from 'undici';

export class Refused extends Error {}

export function withQuery(path: string, query: object = {}): string {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given).toString()}` : path;
}

/** Calls the API over HTTP, as one signed-in device or as nobody. The demo, the tests and the benchmark use it. */
export class ApiClient {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /**
   * Resolves for any status. `path` may be an absolute URL. A `Buffer` or undici's `FormData` is sent unchanged, and any
   * other `payload` as JSON. `request` takes much less CPU time than `fetch`.
   */
  async call(method: string, path: string, payload?: unknown, headers: Record<string, string> = {}) {
    const isEncoded = payload === undefined || Buffer.isBuffer(payload) || payload instanceof FormData;
    const response = await request(new URL(path, this.url), {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(!isEncoded && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isEncoded ? payload : JSON.stringify(payload),
    });
    const bytes = Buffer.from(await response.body.arrayBuffer());
    const isJson = String(response.headers['content-type']).includes('json');
    const body: unknown = isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.statusCode, body, headers: response.headers };
  }

  /** Answers the body, or throws the refusal with the reply's fields on it. */
  async ok<Reply>(method: string, path: string, payload?: unknown): Promise<Reply> {
    const { status, body } = await this.call(method, path, payload);
    if (status >= 300)
      throw Object.assign(
        new Refused(`${method} ${path} gave ${status}: ${(body as ErrorReply).message}`),
        body,
      );
    return body as Reply;
  }

  get = <Reply>(path: string, query?: object) => this.ok<Reply>('GET', withQuery(path, query));
  post = <Reply>(path: string, payload?: unknown) => this.ok<Reply>('POST', path, payload);
  put = <Reply>(path: string, payload?: unknown) => this.ok<Reply>('PUT', path, payload);
  patch = <Reply>(path: string, payload?: unknown) => this.ok<Reply>('PATCH', path, payload);
  delete = <Reply>(path: string, payload?: unknown) => this.ok<Reply>('DELETE', path, payload);

  /** Every item of a list, page after page. */
  async all<Item>(path: string, query: object = {}): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.get<Page<Item>>(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  upload(bytes: Uint8Array, name = 'photo.jpg'): Promise<Media> {
    const form = new FormData();
    form.append('file', new Blob([bytes as Uint8Array<ArrayBuffer>]), name);
    return this.post('/media', form);
  }
}
