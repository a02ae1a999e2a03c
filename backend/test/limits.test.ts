import { randomUUID } from 'node:crypto';
import { MESSAGE_LIMITS } from '@cuetown/contract';
import { describe, expect, test } from 'vitest';
import { newAddress, serverForFile } from './support/index.js';
import { listInputs, setInput } from './support/routes/bad-requests.js';
import { ROUTES } from './support/routes/index.js';
import { sendRequest } from './support/routes/send-request.js';

const server = serverForFile({ TRUST_PROXY: '1' });

/** The upper limit that a JSON Schema declares, with the smallest value above it. */
function exceedLimit({ maxLength, maximum, maxItems }) {
  if (maxLength) return { limit: maxLength, value: 'x'.repeat(maxLength + 1) };
  if (maximum) return { limit: maximum, value: maximum + 1 };
  if (maxItems) return { limit: maxItems, value: Array.from({ length: maxItems + 1 }, () => randomUUID()) };
  return undefined;
}

test('every field limit in the API docs is enforced, and its refusal states the number', async () => {
  const apiDocs = await server.anonymous.get('/docs-json');
  const player = await server.player();
  const refusals = [];

  for (const [routeName, route] of Object.entries(ROUTES)) {
    // Input is validated before a path's id is looked up.
    const request = { params: (route.params ?? []).map(() => randomUUID()), query: route.query ?? {} };
    for (const input of listInputs(apiDocs, routeName, request)) {
      const excess = exceedLimit(input.schema);
      if (!excess) continue;
      const { text } = await sendRequest(
        server.url,
        player,
        routeName,
        setInput(request, input, excess.value),
      );
      const message = JSON.parse(text).fields?.[input.name];
      refusals.push({ routeName, field: input.name, limit: excess.limit.toLocaleString('en-US'), message });
    }
  }

  expect(refusals.length).toBeGreaterThan(100);
  expect(refusals.filter(({ limit, message }) => !message?.includes(limit))).toEqual([]);
});

test.each([
  ['nested 9 levels deep', { text: JSON.parse(`${'['.repeat(9)}${']'.repeat(9)}`) }, 'at most 8 levels'],
  ['of more than 5,000 values', { text: Array(5000).fill(0) }, 'at most 5000 values'],
])('a body %s is refused with the limit', async (_, body, expectedMessage) => {
  await expect((await server.player()).post('/posts', body)).rejects.toThrow(expectedMessage);
});

describe('rates', () => {
  /** Repeats a request until it is refused with 429, and returns the refusal with the count that was let through. */
  async function exhaustRate(sendOne: () => Promise<{ status: number; body; headers }>) {
    for (let acceptedCount = 0; ; acceptedCount++) {
      const reply = await sendOne();
      if (reply.status === 429) return { acceptedCount, message: reply.body.message, headers: reply.headers };
    }
  }

  const postFromIp = (ip: string, path: string, body: object) =>
    server.anonymous.call('POST', path, body, { 'x-forwarded-for': ip });

  // A request counts whether or not its input is valid.
  test.each([
    ['POST /posts', 600, '600 in a minute'],
    ['POST /media', 120, '120 in 10 minutes'],
    ['POST /connections', 100, '100 in 60 minutes'],
    ['GET /users/me/archive', 30, '30 in 10 minutes'],
    ['POST /account/password', 10, '10 in 10 minutes'],
  ])('%s accepts %i requests of one account, and then states the rate', async (routeName, limit, rate) => {
    const [method, path] = routeName.split(' ');
    const player = await server.player();

    const refusal = await exhaustRate(() => player.call(method, path));

    expect(refusal).toMatchObject({ acceptedCount: limit, message: expect.stringContaining(rate) });
  });

  test('a refusal has the remaining seconds in Retry-After', async () => {
    const player = await server.player();

    const { headers } = await exhaustRate(() => player.call('POST', '/account/password'));

    expect(Number(headers['retry-after'])).toBeCloseTo(600, -2);
  });

  test("one account's rate does not limit another on the same IP", async () => {
    const [limitedPlayer, otherPlayer] = await server.players(2);

    await exhaustRate(() => limitedPlayer.call('POST', '/account/password'));

    expect(await otherPlayer.status('POST', '/account/password')).toBe(400);
  });

  test('before sign-in, requests count by the client IP that the trusted proxy appended', async () => {
    const refusal = await exhaustRate(() => postFromIp('203.0.113.1', '/delete-account', {}));

    expect(refusal.acceptedCount).toBe(60);
    expect((await postFromIp('203.0.113.2, 203.0.113.1', '/delete-account', {})).status).toBe(429);
    expect((await postFromIp('203.0.113.2', '/delete-account', {})).status).toBe(400);
  });

  test('message:send states its rate', async () => {
    const socket = await (await server.player()).connect();

    const acknowledgements = await Promise.all(
      Array.from({ length: MESSAGE_LIMITS.perMinute + 1 }, () => socket.emitWithAck('message:send', {})),
    );

    expect(acknowledgements.filter(({ error }) => error.statusCode === 429)).toMatchObject([
      { error: { message: expect.stringContaining(`${MESSAGE_LIMITS.perMinute} in a minute`) } },
    ]);
  });

  test('sixty people on one IP all sign up and set up a profile', async () => {
    const profile = {
      displayName: 'Ann',
      gameTypes: ['bar'],
      skill: 'beginner',
      homePoint: { lat: 1, lon: 2 },
    };
    async function signUp() {
      const email = newAddress();
      await server.anonymous.post('/auth/email-link', { email });
      const { code } = await server.mailbox.take(email);
      const session = await server.anonymous.post('/auth/email-link/verify', { email, code });
      return server.signedIn(session).status('PUT', '/users/me', profile);
    }

    expect(await Promise.all(Array.from({ length: 60 }, signUp))).toEqual(Array(60).fill(200));
  });
});
