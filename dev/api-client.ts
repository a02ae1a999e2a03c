import type { ErrorReply, Media, Page } from '@cuetown/contract';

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

  /** Answers whatever the status. `path` may be a whole URL. */
  async call(method: string, path: string, payload?: unknown, headers: Record<string, string> = {}) {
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
    const body: unknown = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes;
    return { status: response.status, body, headers: response.headers };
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
