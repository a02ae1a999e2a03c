import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { VenueEditing } from '../dist/venues/venue-editing.service.js';
import { VenuesData } from '../dist/venues/venues.data.js';
import { VenuesReportable } from '../dist/venues/venues.reportable.js';
import { eventAt } from './support/events.js';
import { away, idsOf, newTown, serverForFile } from './support/index.js';
import { addVenue, venueAt } from './support/venues.js';

const server = serverForFile();

describe('adding', () => {
  test('a venue at longitude zero is saved with its zone and tidied details, and found', async () => {
    const author = await server.player();
    const point = { lat: 51.48, lon: 0 };
    const venue = await addVenue(author, point, {
      name: '  Meridian   Cue Club ',
      tables: { pool9: ' 12', snooker: 2, carom: 0, pool7: '' },
      hours: { fri: { opens: '9:00', closes: '24:00' }, sat: null },
    });
    expect(venue).toMatchObject({
      name: 'Meridian Cue Club',
      point,
      timeZone: 'Europe/London',
      tablesCount: 14,
      createdBy: author.id,
    });
    expect([venue.tables, venue.hours]).toEqual([
      { pool9: 12, snooker: 2 },
      { fri: { opens: '09:00', closes: '00:00' } },
    ]);
    expect(
      idsOf((await author.get('/venues/map', { west: 0, south: 51, east: 1, north: 52 })).venues),
    ).toEqual([venue.id]);
    expect(await author.all('/venues', away(point, 800))).toMatchObject([
      { id: venue.id, distanceMetres: 800 },
    ]);
  });

  test.each([
    ['name', ' '],
    ['type', 'pub'],
    ['point', { lat: 91, lon: 0 }],
    ['tables', { pool10: 1 }],
    ['tables', { snooker: -1 }],
    ['tables', [2]],
    ['tablesCount', 1],
    ['hours', { mon: 'evenings' }],
    ['hours', { mon: { opens: '25:00', closes: '02:00' } }],
    ['hours', null],
  ])('a %s of %j is refused beside its field', async (field, value) => {
    const draft = venueAt(newTown(), { tables: { snooker: 2 }, [field]: value });
    const { status, body } = await (await server.player()).call('POST', '/venues', draft);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test.each([newTown(), { lat: -16.8, lon: 179.9999 }])(
    'acceptance check 10: the same name within 50 m of %j is refused, and names the existing venue',
    async (town) => {
      const [first, second] = await server.players(2);
      const existing = await addVenue(first, town, { name: "Café Joe's" });
      for (const [metres, bearing] of [
        [20, 90],
        [49.9, 0],
        [49.9, 90],
      ]) {
        const { body } = await second.call(
          'POST',
          '/venues',
          venueAt(away(town, metres, bearing), { name: ' CAFE  joe’s' }),
        );
        expect(body).toMatchObject({ statusCode: 409, existingVenueId: existing.id });
      }
      await addVenue(second, away(town, 50.1, 90), { name: "Café Joe's" });
      await addVenue(second, town, { name: 'Upstairs' });
      expect(await first.all('/venues', town)).toHaveLength(3);
    },
  );

  test('of six players who add one venue at once, one succeeds and the rest are pointed to it', async () => {
    const town = newTown();
    const players = await server.players(6);
    const replies = await Promise.all(
      players.map((player, index) =>
        player.call('POST', '/venues', venueAt(away(town, index * 5), { name: 'Rack Room' })),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
    expect(new Set(replies.map(({ body }) => body.id ?? body.existingVenueId)).size).toBe(1);
  });

  test('a retry gives the first venue back', async () => {
    const author = await server.player();
    const draft = venueAt(newTown(), { clientId: randomUUID() });
    const [first, again] = await Promise.all([author.post('/venues', draft), author.post('/venues', draft)]);
    expect(again).toEqual(first);
  });
});

test('the list goes by distance, filters, searches without accents and offers a wider radius', async () => {
  const town = newTown();
  const viewer = await server.player({ homePoint: town });
  await addVenue(viewer, away(town, 9000), { name: 'Łódź Snooker', type: 'club', tables: { snooker: 6 } });
  await addVenue(viewer, away(town, 300), { name: '100% Pool', type: 'bar', gameTypes: ['eightBall'] });
  await addVenue(viewer, away(town, 2000), { name: 'Corner', gameTypes: ['eightBall', 'snooker'] });
  const names = async (query) =>
    (await viewer.all('/venues', { limit: 2, ...query })).map(({ name }) => name);
  expect(await names({})).toEqual(['100% Pool', 'Corner', 'Łódź Snooker']);
  expect(await names({ gameType: 'eightBall', type: 'hall' })).toEqual(['Corner']);
  expect(await names({ tableKind: 'snooker' })).toEqual(['Łódź Snooker']);
  expect(await names({ q: 'LODZ ' })).toEqual(['Łódź Snooker']);
  expect(await names({ q: '%' })).toEqual(['100% Pool']);
  expect(await viewer.get('/venues', { type: 'club', radiusKm: 5 })).toMatchObject({
    items: [],
    widerRadiusKm: 10,
  });
});

describe('changing', () => {
  test('only its author edits or deletes a venue, or learns who that is', async () => {
    const [author, other] = await server.players(2);
    const { id, name } = await addVenue(author, newTown());
    await author.post('/blocks', { userId: other.id });
    expect(await other.status('PATCH', `/venues/${id}`, { name: 'Mine now' })).toBe(403);
    expect(await other.status('DELETE', `/venues/${id}`)).toBe(403);
    expect(await other.get(`/venues/${id}`)).toMatchObject({ name, createdBy: null, canMove: false });
  });

  test('renaming or moving runs the duplicate check again', async () => {
    const [author, town] = [await server.player(), newTown()];
    const existing = await addVenue(author, town, { name: 'Rack Room' });
    const neighbour = await addVenue(author, away(town, 10));
    const namesake = await addVenue(author, away(town, 500), { name: 'Rack Room' });
    const refusal = { existingVenueId: existing.id };
    await expect(author.patch(`/venues/${neighbour.id}`, { name: 'rack room' })).rejects.toMatchObject(
      refusal,
    );
    await expect(author.patch(`/venues/${namesake.id}`, { point: town })).rejects.toMatchObject(refusal);
    expect(await author.patch(`/venues/${existing.id}`, { name: 'RACK ROOM' })).toEqual({
      ...existing,
      name: 'RACK ROOM',
    });
  });

  test('anyone confirms the details, and that lasts until they change', async () => {
    const [author, other] = await server.players(2);
    const { id, confirmedAt: atFirst } = await addVenue(author, newTown(), { rateNote: '$10' });
    const { confirmedAt } = await other.post(`/venues/${id}/confirm`);
    expect([atFirst, confirmedAt]).toEqual([null, expect.any(String)]);
    expect(await author.patch(`/venues/${id}`, { rateNote: '$10' })).toMatchObject({ confirmedAt });
    expect(await author.patch(`/venues/${id}`, { rateNote: '$12' })).toMatchObject({ confirmedAt: null });
  });

  test('events follow a move, which only a moderator makes once others use the venue', async () => {
    const [author, organiser] = await server.players(2);
    const [second, third] = [newTown(), newTown()];
    const venue = await addVenue(author, newTown());
    const path = `/venues/${venue.id}`;
    await author.post('/events', eventAt(venue));
    await author.patch(path, { point: second });
    expect(await author.all('/events', second)).toHaveLength(1);

    await organiser.post('/events', eventAt(venue));
    await expect(author.patch(path, { point: third })).rejects.toMatchObject({
      statusCode: 403,
      code: 'venue_in_use',
    });
    expect(await author.patch(path, { point: second, address: '1 Main St' })).toMatchObject({
      address: '1 Main St',
      canMove: false,
    });
    await server.app.get(VenueEditing).correct(venue.id, { point: third });
    expect(await author.all('/events', third)).toHaveLength(2);
  });
});

describe('deleting', () => {
  test('an unused venue goes, and a used one loses only its author', async () => {
    const [author, owner] = await server.players(2);
    const [unused, used] = [await addVenue(author, newTown()), await addVenue(author, newTown())];
    await owner.put(`/venues/${unused.id}/regulars/me`);
    await owner.post('/businesses', { name: 'Cue Repairs', category: 'shop', venueId: used.id });
    expect(idsOf(await author.all('/own-content/venue')).sort()).toEqual([used.id, unused.id].sort());
    await author.post('/own-content/venue/delete', { ids: [unused.id, used.id] });
    expect(await author.status('GET', `/venues/${unused.id}`)).toBe(404);
    expect(await author.get(`/venues/${used.id}`)).toMatchObject({ createdBy: null });
    expect(await author.all('/own-content/venue')).toEqual([]);
  });

  test('an event made while its venue is deleted is either refused or keeps the venue', async () => {
    const [author, organiser] = await server.players(2);
    for (let round = 0; round < 6; round += 1) {
      const venue = await addVenue(author, newTown());
      const [made] = await Promise.all([
        organiser.status('POST', '/events', eventAt(venue)),
        author.delete(`/venues/${venue.id}`),
      ]);
      expect([
        [201, 200],
        [404, 404],
        [400, 404],
      ]).toContainEqual([made, await author.status('GET', `/venues/${venue.id}`)]);
    }
  });

  test('a moderator reads a reported venue and removes it, with its events', async () => {
    const author = await server.player();
    const venue = await addVenue(author, newTown(), { name: 'Closed Hall', address: '1 Main St' });
    const event = await author.post('/events', eventAt(venue));
    const reportable = server.app.get(VenuesReportable);
    expect(await reportable.evidence(venue.id)).toMatchObject({
      authorId: author.id,
      text: 'Closed Hall\n1 Main St',
    });
    await Promise.all([reportable.takeDown(venue.id), reportable.takeDown(venue.id)]);
    expect(await reportable.evidence(venue.id)).toBeUndefined();
    expect(await author.status('GET', `/events/${event.id}`)).toBe(404);
    for (const [method, rest] of [
      ['GET', ''],
      ['POST', '/confirm'],
      ['GET', '/regulars'],
      ['PUT', '/regulars/me'],
    ])
      expect(await author.status(method, `/venues/${venue.id}${rest}`)).toBe(404);
  });

  test("a player's venues and regular entries are in their download, and erasing them leaves the venues with no author", async () => {
    const author = await server.player();
    const { id, name } = await addVenue(author, newTown());
    await author.put(`/venues/${id}/regulars/me`);
    const data = server.app.get(VenuesData);
    expect(await data.export(author.id)).toMatchObject({
      venues: [{ name }],
      'where-i-play': [{ venue: name }],
    });
    expect([await data.erase(author.id, 10), await data.erase(author.id, 10)]).toEqual([2, 0]);
    expect(await author.get(`/venues/${id}`)).toMatchObject({ createdBy: null, playsHere: false });
  });
});

test('regulars leave out, in list and count, whoever is hidden, blocked, suspended or leaving', async () => {
  const [viewer, shown, blocker, suspended, leaver] = await server.players(5);
  const hidden = await server.player({ discoverable: false });
  const path = `/venues/${(await addVenue(viewer, newTown())).id}`;
  await Promise.all(
    [shown, shown, blocker, suspended, leaver, hidden].map((player) => player.put(`${path}/regulars/me`)),
  );
  await blocker.post('/blocks', { userId: viewer.id });
  await server.setStatus(suspended, 'suspended');
  await leaver.delete('/users/me', {});
  expect(await viewer.all(`${path}/regulars`)).toEqual([
    { id: shown.id, displayName: 'Sam Player', photoUrl: null, thumbnailUrl: null },
  ]);
  expect(await viewer.get(path)).toMatchObject({ regularCount: 1, playsHere: false });
  expect(await hidden.get(path)).toMatchObject({ regularCount: 2, playsHere: true });
  expect(await shown.delete(`${path}/regulars/me`)).toMatchObject({ regularCount: 1, playsHere: false });
});
