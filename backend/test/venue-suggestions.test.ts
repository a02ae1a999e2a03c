import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { readExtract } from '../dist/venues/places-extract.js';
import { away, NEW_YORK, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const folder = await mkdtemp(join(tmpdir(), 'cuetown-places-'));
afterAll(() => rm(folder, { recursive: true }));

async function saved(name: string, content: string) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const places = Array.from({ length: 150 }, (_, index) => ({
  osmId: `node/${index}`,
  name: `Salle Élan ${index}`,
  ...away(NEW_YORK, 100 + index ** 3 * 2, index * 50),
}));
const server = serverForFile({
  PLACES_FILE: await saved('places.json', JSON.stringify([...places].reverse())),
});

test('suggestions come nearest first, without those added by OSM id or by name within 50 m', async () => {
  const player = await server.player();
  const renamed = await addVenue(player, away(places[0], 400), { sourceOsmId: 'node/0' });
  await addVenue(player, away(places[1], 40), { name: 'salle elan 1' });
  await addVenue(player, away(places[2], 60), { name: places[2].name });
  const listed = await player.all('/venues/suggestions', NEW_YORK);
  expect(listed).toMatchObject(
    places.slice(2).map(({ osmId, name, ...point }) => ({ sourceOsmId: osmId, name, point })),
  );

  await player.delete(`/venues/${renamed.id}`);
  expect((await player.get('/venues/suggestions', { limit: 1 })).items).toMatchObject([
    { sourceOsmId: 'node/0', distanceMetres: 100 },
  ]);
});

test('an extract that is missing or broken is named, with its fault', async () => {
  await expect(readExtract(join(folder, 'none.json'))).rejects.toThrow(/none\.json.*no such file/);
  const broken = await saved('broken.json', JSON.stringify([places[0], { ...places[1], lat: 95 }]));
  await expect(readExtract(broken)).rejects.toThrow(/broken\.json\. Place 2, lat/);
});

describe('places:import', async () => {
  let answer = { status: 200, body: '' };
  let asked;
  const overpass = createServer(async (request, response) => {
    asked = {
      agent: request.headers['user-agent'],
      query: new URLSearchParams(await text(request)).get('data'),
    };
    response.writeHead(answer.status).end(answer.body);
  }).listen(0, '127.0.0.1');
  await once(overpass, 'listening');
  afterAll(() => overpass.close());

  const script = fileURLToPath(new URL('../dist/venues/import-places.js', import.meta.url));
  const env = { OVERPASS_URL: `http://127.0.0.1:${overpass.address().port}` };
  const run = (...options: string[]) => promisify(execFile)(process.execPath, [script, ...options], { env });
  const node = (id: number, tags) => ({ type: 'node', id, lat: 0, lon: id, tags });
  const elements = [
    node(1, { name: ' The  Cue ', sport: 'darts; Snooker' }),
    node(1, { name: 'The Cue', sport: 'snooker' }),
    { type: 'way', id: 1, center: { lat: 5, lon: 6 }, tags: { name: 'Pub', sport: 'pool' } },
    node(2, { name: 'Café', 'billiards:carom': '3' }),
    node(3, { name: 'Lido', sport: 'swimming;pool' }),
    node(4, { name: 'No tables', billiards: 'no' }),
    node(5, { sport: 'billiards' }),
    { type: 'relation', id: 6, tags: { name: 'Nowhere', sport: 'billiards' } },
  ];
  const reply = JSON.stringify({ elements });
  const expected = [
    { osmId: 'node/1', name: 'The Cue', lat: 0, lon: 1 },
    { osmId: 'way/1', name: 'Pub', lat: 5, lon: 6 },
    { osmId: 'node/2', name: 'Café', lat: 0, lon: 2 },
  ];

  test('keeps the named billiards places of a saved reply', async () => {
    const out = join(folder, 'new', 'from-file.json');
    const { stdout } = await run('--file', await saved('reply.json', `\uFEFF${reply}`), '--out', out);
    expect(stdout).toMatch(/Wrote 3 places/);
    expect(await readExtract(out)).toEqual(expected);
  });

  test('reports each reason for skipping elements', async () => {
    const { stderr } = await run(
      '--file',
      await saved('reply.json', reply),
      '--out',
      join(folder, 'out.json'),
    );
    expect(stderr.trim().split('\n')).toEqual([
      'Skipped 1, first at elements[1]: duplicate type and id.',
      'Skipped 2, first at elements[4]: no billiards tag.',
      'Skipped 1, first at elements[6]: missing or invalid name.',
      'Skipped 1, first at elements[7]: missing or invalid lat.',
    ]);
  });

  test('asks the configured server, saying who it is', async () => {
    answer = { status: 200, body: reply };
    const out = join(folder, 'from-server.json');
    await run('--out', out);
    expect(asked).toEqual({
      agent: expect.stringContaining('Cuetown'),
      query: expect.stringMatching(/out:json.*snooker.*out center/s),
    });
    expect(await readExtract(out)).toEqual(expected);
  });

  test.each([
    [/429: it is busy/, 429, '<html>Too many requests</html>'],
    [/504: it is busy/, 504, '<html>Gateway timeout</html>'],
    [/HTML or XML, not JSON/, 200, '<!DOCTYPE html><p>The server is too busy</p>'],
    [/timed out/, 200, JSON.stringify({ elements, remark: 'runtime error: Query timed out' })],
    [/no billiards place/, 200, '{"elements": []}'],
    [/not valid JSON/, 200, reply.slice(0, 90)],
  ])('leaves the old extract and says %s', async (reason, status, body) => {
    answer = { status, body };
    const out = await saved('old.json', 'the old extract');
    await expect(run('--out', out)).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(reason) });
    expect(await readFile(out, 'utf8')).toBe('the old extract');
  });
});
