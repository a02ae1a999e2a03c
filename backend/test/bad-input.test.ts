import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { FormData } from 'undici';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fillerVideo } from '../../dev/filler-video.js';
import { newAddress, plainPhoto, serverForFile } from './support/index.js';
import { FUZZ_SAMPLE_SIZE, FUZZ_SEED, listMutations } from './support/routes/bad-requests.js';
import { ROUTES } from './support/routes/index.js';
import { prepareValidRequest } from './support/routes/route.js';
import { OWNER_HOME } from './support/routes/scenario.js';
import { sendRequest } from './support/routes/send-request.js';
import { spawnServer, type ServerProcess } from './support/server-process.js';

const server = serverForFile();
// Requests go to a child process, so that a crash and everything written to stdout or stderr are observable.
let serverProcess: ServerProcess;
let apiDocs;

beforeAll(async () => {
  serverProcess = await spawnServer(server.env);
  apiDocs = await server.anonymous.get('/docs-json');
});
afterAll(() => serverProcess.kill());

test.each(Object.keys(ROUTES))('%s gives no 5xx for bad input', async (routeName) => {
  let { actor, request } = await prepareValidRequest(server, ROUTES[routeName]);
  const failures = [];
  for (const { label, apply } of listMutations(apiDocs, routeName, request)) {
    let reply = await sendRequest(serverProcess.url, actor, routeName, apply(request));
    // An earlier mutation may have been valid and ended the session, or have used up the rate limit.
    if (reply.outcome === 'unauthorized' || reply.status === 429) {
      ({ actor, request } = await prepareValidRequest(server, ROUTES[routeName]));
      reply = await sendRequest(serverProcess.url, actor, routeName, apply(request));
    }
    if (reply.status >= 500 || reply.outcome === 'overtaken') failures.push(`${label}: ${reply.status}`);
  }
  expect(failures).toEqual([]);
});

describe('uploads', () => {
  async function uploadAsNewAccount(files: Uint8Array[]) {
    const account = (await server.account()).withUrl(serverProcess.url);
    const statuses = [];
    for (const bytes of files) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'file');
      statuses.push(await account.status('POST', '/media', form));
    }
    return statuses;
  }

  async function createFile(format: string): Promise<Buffer> {
    if (format === 'mov') return fillerVideo(2);
    return sharp(await plainPhoto(64, 48))
      .toFormat(format)
      .toBuffer();
  }

  const FILE_SAMPLING = { seed: FUZZ_SEED, numRuns: Math.min(4 * FUZZ_SAMPLE_SIZE, 120), unbiased: true };
  const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'mov'];

  test.each(FORMATS)('a truncated %s file gives no 5xx', async (format) => {
    const file = await createFile(format);
    const lengths = fc.sample(fc.nat(file.length - 1), FILE_SAMPLING);

    const statuses = await uploadAsNewAccount(lengths.map((length) => file.subarray(0, length)));

    expect(statuses.filter((status) => status >= 500)).toEqual([]);
  });

  test.each(FORMATS)('a %s file with four corrupted bytes gives no 5xx', async (format) => {
    const file = await createFile(format);
    const offsets = fc.sample(fc.nat(file.length - 4), FILE_SAMPLING);

    const statuses = await uploadAsNewAccount(
      offsets.map((offset) => Buffer.from(file).fill(0xff, offset, offset + 4)),
    );

    expect(statuses.filter((status) => status >= 500)).toEqual([]);
  });

  test('a PNG whose header declares 100,000 × 100,000 pixels is refused', async () => {
    const png = await createFile('png');
    const headerChunk = png.subarray(12, 29);
    headerChunk.writeUInt32BE(100_000, 4);
    headerChunk.writeUInt32BE(100_000, 8);
    png.writeUInt32BE(crc32(headerChunk), 29);

    expect(await uploadAsNewAccount([png])).toEqual([413]);
  });

  test('a multipart body without its closing boundary is refused', async () => {
    const part = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ndata';
    const body = new Blob([part], { type: 'multipart/form-data; boundary=boundary' });

    const reply = await sendRequest(serverProcess.url, await server.account(), 'POST /media', {
      params: [],
      query: {},
      body,
    });

    expect(reply.status).toBe(400);
  });
});

// Last in the file, so that it also covers the requests above, on every route.
test('no log line contains a coordinate, an e-mail address or a token', async () => {
  await (await server.player()).withUrl(serverProcess.url).get('/users/nearby', OWNER_HOME);
  server.mailbox.down = true;
  await server.anonymous.withUrl(serverProcess.url).call('POST', '/auth/email-link', { email: newAddress() });
  await serverProcess.kill('SIGTERM');

  const coordinate = /\d\.\d{3}/;
  const emailAddress = /(@|%40)example\./;
  const token = /[\w-]{43}/;
  const { logLines } = serverProcess;
  expect(logLines).toContainEqual(expect.stringContaining('"route":"/users/nearby"'));
  for (const pattern of [coordinate, emailAddress, token])
    expect(logLines.filter((line) => pattern.test(line))).toEqual([]);
});
