import { unzipSync } from 'fflate';
import { SIGN_IN_COOKIE } from '../../../dist/moderation/console/cookies.js';
import type { Client } from '../client.js';
import { ConsoleTab } from '../console.js';
import type { RouteRequest } from './route.js';

export interface RouteReply {
  status: number;
  /** `ok`, the `code` of an error reply, or `status N` for an error page. */
  outcome: string;
  text: string;
}

/** Encodes a query or a form. An array repeats its field name, and any other non-string value becomes JSON. */
function encodeFields(fields: object): URLSearchParams {
  const encoded = new URLSearchParams();
  for (const [name, value = []] of Object.entries(fields)) {
    for (const item of [value].flat())
      encoded.append(name, typeof item === 'string' ? item : JSON.stringify(item));
  }
  return encoded;
}

const consoleTabs = new WeakMap<Client, ConsoleTab>();

/** A moderator signs in. Any other actor has a valid CSRF token, and their access token as the console cookie. */
async function getConsoleTab(serverUrl: string, actor: Client): Promise<ConsoleTab> {
  if (!consoleTabs.has(actor)) {
    const tab = new ConsoleTab(serverUrl);
    if (actor.isModerator) {
      await tab.signIn(actor.email);
    } else {
      tab.cookies[SIGN_IN_COOKIE] = actor.accessToken ?? '';
      await tab.open('/sign-in');
    }
    consoleTabs.set(actor, tab);
  }
  return consoleTabs.get(actor);
}

async function sendConsoleRequest(tab: ConsoleTab, method: string, path: string, body): Promise<RouteReply> {
  const form = method === 'POST' ? encodeFields({ csrf: tab.csrf, ...body }) : undefined;
  const { status, location, setCookies, html } = await tab.call(method, path, form);
  // A sign-out also redirects to the sign-in page, but clears the cookie.
  const isUnauthorized = location === '/moderation/sign-in' && setCookies.length === 0;
  if (isUnauthorized) return { status, outcome: 'unauthorized', text: html };
  return { status, outcome: status < 400 ? 'ok' : `status ${status}`, text: html };
}

function decodeBody(body: unknown, contentType: string): string {
  if (contentType === 'application/zip') return Buffer.concat(Object.values(unzipSync(body))).toString();
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

/** A `Blob` payload is sent unchanged, with its `type` as the content type. */
async function sendHttpRequest(url: string, actor: Client, method: string, payload): Promise<RouteReply> {
  const { status, body, headers } =
    payload instanceof Blob
      ? await actor.call(method, url, Buffer.from(await payload.arrayBuffer()), {
          'content-type': payload.type,
        })
      : await actor.call(method, url, payload);
  const outcome = status < 300 ? 'ok' : (body.code ?? `status ${status}`);
  return { status, outcome, text: decodeBody(body, headers['content-type']) };
}

async function sendSocketEvent(serverUrl: string, actor: Client, event: string, body): Promise<RouteReply> {
  const acknowledgement = await actor.connect(serverUrl).then(
    (socket) => socket.emitWithAck(event, body).finally(() => socket.close()),
    (handshakeError) => ({ ok: false, error: handshakeError.data }),
  );
  const { ok, error } = acknowledgement;
  const text = JSON.stringify(acknowledgement);
  return ok ? { status: 200, outcome: 'ok', text } : { status: error.statusCode, outcome: error.code, text };
}

/** Sends a request over the transport that `routeName` uses. Path parameters are inserted without encoding. */
export async function sendRequest(
  serverUrl: string,
  actor: Client,
  routeName: string,
  { params, query, body }: RouteRequest,
): Promise<RouteReply> {
  const [method, pattern] = routeName.split(' ');
  if (method === 'SOCKET') return sendSocketEvent(serverUrl, actor, pattern, body);

  const remainingParams = [...params];
  const path = `${pattern.replace(/:\w+/g, () => remainingParams.shift())}?${encodeFields(query)}`;
  if (!path.startsWith('/moderation')) return sendHttpRequest(serverUrl + path, actor, method, body);

  const tab = await getConsoleTab(serverUrl, actor);
  return sendConsoleRequest(tab, method, path.replace('/moderation', ''), body);
}
