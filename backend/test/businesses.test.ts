import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addBusinessAtVenue } from './support/businesses.js';
import { openConsole, report } from './support/console.js';
import { addEvent, eventAt, noticeKindsOf } from './support/events.js';
import { idsOf, serverForFile } from './support/index.js';
import { backdateDeletion, findTablesContaining } from './support/own-data.js';

const server = serverForFile();

describe('a business', () => {
  test('is created once for one clientId', async () => {
    const owner = await server.player();
    const body = { name: 'Corner Pocket', category: 'hall', clientId: randomUUID() };
    const [business] = await Promise.all([owner.post('/businesses', body), owner.post('/businesses', body)]);
    expect(await owner.all('/businesses')).toEqual([business]);
  });

  test('is listed for other players only by its venueId', async () => {
    const { localPlayer, venue, business } = await addBusinessAtVenue(server);
    expect(await localPlayer.all('/businesses', { venueId: venue.id })).toEqual([business]);
    expect(await localPlayer.all('/businesses')).toEqual([]);
  });

  test('changes only in the fields that an edit includes', async () => {
    const { owner, business, path } = await addBusinessAtVenue(server, { contactNote: 'Ask for Rosa' });
    expect(await owner.patch(path, {})).toEqual(business);
    expect(await owner.patch(path, { venueId: null })).toEqual({ ...business, venueId: null, venue: null });
  });

  test('cannot link an unknown venueId', async () => {
    const { owner, path } = await addBusinessAtVenue(server);
    await expect(owner.patch(path, { venueId: randomUUID() })).rejects.toMatchObject({
      fields: { venueId: 'This venue is not available' },
    });
  });

  test('stays visible across a block, without its owner', async () => {
    const { owner, localPlayer, business, path } = await addBusinessAtVenue(server);
    await owner.post('/blocks', { userId: localPlayer.id });
    expect(await localPlayer.get(path)).toEqual({ ...business, ownerId: null, owner: null });
  });

  test('keeps its venue when the author of the venue deletes it', async () => {
    const { localPlayer, venue, business, path } = await addBusinessAtVenue(server);
    await localPlayer.delete(`/venues/${venue.id}`);
    expect(await localPlayer.get(path)).toEqual(business);
  });
});

describe('permissions', () => {
  test('linking a venue does not allow editing or deleting it', async () => {
    const { owner, venue } = await addBusinessAtVenue(server);
    expect(await owner.status('PATCH', `/venues/${venue.id}`, { name: 'Changed' })).toBe(403);
    expect(await owner.status('DELETE', `/venues/${venue.id}`)).toBe(403);
  });

  test('only the owner can edit or delete a business', async () => {
    const { localPlayer, business, path } = await addBusinessAtVenue(server);
    expect(await localPlayer.status('PATCH', path, { name: 'Changed' })).toBe(403);
    expect(await localPlayer.status('DELETE', path)).toBe(403);
    await localPlayer.call('POST', '/own-content/business/delete', { ids: [business.id] });
    expect(await localPlayer.get(path)).toEqual(business);
  });

  test('only the owner can post or host as a business', async () => {
    const { localPlayer, venue, business } = await addBusinessAtVenue(server);
    const businessId = business.id;
    expect(await localPlayer.status('POST', '/posts', { text: 'Closed today', businessId })).toBe(403);
    expect(await localPlayer.status('POST', '/events', eventAt(venue, { businessId }))).toBe(403);
  });
});

describe("deleting the owner's account", () => {
  test('hides the business immediately', async () => {
    const { owner, localPlayer, venue, path } = await addBusinessAtVenue(server);
    await owner.delete('/users/me');
    expect(await localPlayer.status('GET', path)).toBe(404);
    expect(await localPlayer.all('/businesses', { venueId: venue.id })).toEqual([]);
  });

  test('erases the business in the purge', async () => {
    const { owner } = await addBusinessAtVenue(server, { contactNote: 'Call 555-0199' });
    await owner.delete('/users/me');
    await backdateDeletion(server, owner);
    await server.sweep();
    expect(await findTablesContaining(server, 'Call 555-0199')).toEqual([]);
  });
});

describe.each([
  ['by its owner', ({ owner, path }) => owner.delete(path)],
  [
    'through My content',
    ({ owner, business }) => owner.post('/own-content/business/delete', { ids: [business.id] }),
  ],
  [
    'by a moderator',
    async ({ localPlayer, business }) => {
      const moderator = await openConsole(server);
      await moderator.decide(await report(localPlayer, 'business', business), 'remove');
    },
  ],
])('deletion of a business %s', (_title, deleteBusiness) => {
  test("deletes its updates, and not its owner's personal posts", async () => {
    const fixture = await addBusinessAtVenue(server);
    const { owner, localPlayer, business } = fixture;
    const personalPost = await owner.post('/posts', { text: 'My own break and run' });
    await owner.post('/posts', { text: 'New cloth', businessId: business.id });
    expect(await localPlayer.all('/posts')).toHaveLength(2);

    await deleteBusiness(fixture);
    expect(idsOf(await localPlayer.all('/posts'))).toEqual([personalPost.id]);
  });

  test('cancels its upcoming events', async () => {
    const fixture = await addBusinessAtVenue(server);
    const { owner, localPlayer, venue, business } = fixture;
    const event = await addEvent(owner, venue, { businessId: business.id });
    await localPlayer.post(`/events/${event.id}/join`);

    await deleteBusiness(fixture);
    expect(await localPlayer.all('/events')).toEqual([]);
    expect(await noticeKindsOf(localPlayer)).toEqual(['eventCancelled']);
  });
});

test('content created concurrently with the deletion of its business does not outlive it', async () => {
  const { owner, localPlayer, venue, business, path } = await addBusinessAtVenue(server);
  const createContent = () => [
    owner.status('POST', '/posts', { text: 'Last orders', businessId: business.id }),
    owner.status('POST', '/events', eventAt(venue, { businessId: business.id })),
  ];
  const statuses = await Promise.all([...createContent(), owner.status('DELETE', path), ...createContent()]);
  expect(statuses.filter((status) => status !== 201 && status !== 404)).toEqual([204]);
  expect(await localPlayer.all('/posts')).toEqual([]);
  expect(await localPlayer.all('/events')).toEqual([]);
});
