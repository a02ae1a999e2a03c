import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { Db } from '../dist/common/db.service.js';
import { EventsReportable } from '../dist/events/events.reportable.js';
import { VenueEditing } from '../dist/venues/venue-editing.service.js';
import { addBusinessEvent, eventAt, hostedEvent, noticeKindsOf } from './support/events.js';
import { idsOf, NEW_YORK, serverForFile } from './support/index.js';
import { backdateDeletion, findTablesContaining } from './support/own-data.js';
import { expectSocketEvent } from './support/socket-events.js';

const server = serverForFile();

async function createJoinedEvent(details = {}) {
  const { players, ...fixture } = await hostedEvent(server, 1, details);
  const [participant] = players;
  await participant.post(`${fixture.path}/join`);
  return { ...fixture, participant };
}

async function purgeDeletedAccount(user) {
  await backdateDeletion(server, user);
  await server.sweep();
}

describe('a block by the organiser', () => {
  test('makes their own event return 404', async () => {
    const { host, participant, path } = await createJoinedEvent();

    await host.post('/blocks', { userId: participant.id });

    expect(await participant.status('GET', path)).toBe(404);
    expect(await participant.status('GET', `${path}/participants`)).toBe(404);
    expect(await participant.status('POST', `${path}/join`)).toBe(404);
  });

  test("leaves only their business's event in the lists, without the organiser", async () => {
    const { host, participant, venue } = await createJoinedEvent();
    const { id, businessId } = await addBusinessEvent(host, venue);

    await host.post('/blocks', { userId: participant.id });

    for (const listPath of ['/events', `/venues/${venue.id}/events`, `/businesses/${businessId}/events`])
      expect(await participant.all(listPath)).toMatchObject([{ id, organizerUserId: null }]);
    expect(await participant.get(`/events/${id}`)).toMatchObject({ organizer: null });
  });

  test("silently removes the blocked player from the business's event, and prevents rejoining", async () => {
    const { host, participant, venue } = await createJoinedEvent();
    const path = `/events/${(await addBusinessEvent(host, venue)).id}`;
    await participant.post(`${path}/join`);

    await host.post('/blocks', { userId: participant.id });

    expect(await participant.get(path)).toMatchObject({ attendance: null, participantCount: 0 });
    expect(await participant.status('POST', `${path}/join`)).toBe(403);
    expect(await noticeKindsOf(participant)).toEqual([]);
  });

  test('concurrent with a join leaves no participant', async () => {
    const { host, players, path } = await hostedEvent(server, 5);

    await Promise.all(
      players.flatMap((player) => [
        player.call('POST', `${path}/join`),
        host.post('/blocks', { userId: player.id }),
      ]),
    );

    expect(await host.get(path)).toMatchObject({ participantCount: 0 });
  });
});

describe("a business's event", () => {
  test('can be created only by the owner', async () => {
    const { host, players, venue } = await hostedEvent(server, 1);
    const { businessId } = await addBusinessEvent(host, venue);

    expect(await players[0].status('POST', '/events', eventAt(venue, { businessId }))).toBe(403);
  });

  test('is cancelled when the business is deleted', async () => {
    const { host, participant, venue, event: personalEvent } = await createJoinedEvent();
    const { id, businessId } = await addBusinessEvent(host, venue);
    await participant.post(`/events/${id}/join`);

    await host.delete(`/businesses/${businessId}`);

    expect(idsOf(await participant.all('/events'))).toEqual([personalEvent.id]);
    expect(await noticeKindsOf(participant)).toEqual(['eventCancelled']);
  });
});

describe("deleting the organiser's account", () => {
  test('cancels their upcoming event', async () => {
    const { host, participant } = await createJoinedEvent();

    await host.delete('/users/me');

    expect(await noticeKindsOf(participant)).toEqual(['eventCancelled']);
    expect(await participant.all('/events/going')).toEqual([]);
  });

  test('erases the cancelled event from every table at the purge', async () => {
    const { host, participant } = await createJoinedEvent({ title: 'Never held cup' });
    await host.delete('/users/me');
    await server.mailbox.take(participant.email, /Cancelled/);

    await purgeDeletedAccount(host);

    await expect.poll(() => findTablesContaining(server, 'Never held cup'), { timeout: 20_000 }).toEqual([]);
  });

  test('keeps a finished event after the purge, without the organiser or their seat', async () => {
    const { host, participant, event, path } = await createJoinedEvent();
    await host.post(`${path}/join`);
    await server.sql(
      `UPDATE events SET starts_at = now() - interval '2 hours', ends_at = now() - interval '1 hour' WHERE id = $1`,
      [event.id],
    );
    await host.delete('/users/me');

    await purgeDeletedAccount(host);

    expect(await participant.get(path)).toMatchObject({
      status: 'finished',
      organizerUserId: null,
      participantCount: 1,
    });
  });
});

describe('moderation', () => {
  test('moving a venue to another time zone moves its event, which keeps its local start time', async () => {
    const { participant, venue, event } = await createJoinedEvent();

    await server.app.get(VenueEditing).correct(venue.id, { point: NEW_YORK });

    const [movedEvent] = await participant.all('/events', NEW_YORK);
    expect(movedEvent.id).toBe(event.id);
    expect(DateTime.fromISO(movedEvent.startsAt, { zone: 'America/New_York' }).hour).toBe(19);
    expect(await noticeKindsOf(participant)).toEqual(['eventChanged']);
  });

  test.each([
    ['venue', ({ venueId }) => server.app.get(VenueEditing).takeDown(venueId)],
    [
      'event',
      ({ id }) => server.app.get(Db).transaction(() => server.app.get(EventsReportable).takeDown(id)),
    ],
  ])('removing the %s notifies the participants and the organiser', async (_, removeTarget) => {
    const { host, participant, event, path } = await createJoinedEvent();

    await removeTarget(event);

    expect(await participant.status('GET', path)).toBe(404);
    expect(await noticeKindsOf(participant)).toEqual(['eventCancelled']);
    expect(await noticeKindsOf(host)).toEqual(['eventCancelled']);
  });
});

test('an event stays scheduled when the author of its venue deletes the venue', async () => {
  const { host, venue, path } = await hostedEvent(server, 0);

  await host.delete(`/venues/${venue.id}`);

  expect(await host.get(path)).toMatchObject({ status: 'scheduled', venueId: venue.id });
});

describe('event:roster is emitted', () => {
  const toRosterEvent = (event) => ({ name: 'event:roster', payload: { eventId: event.id } });

  test('to the organiser, the seated player and the waiting list when a seat is freed', async () => {
    const { host, players, event, path } = await hostedEvent(server, 3, { capacity: 1 });
    for (const player of players) await player.post(`${path}/wait`);
    const sockets = [await host.connect(), await players[1].connect(), await players[2].connect()];

    await players[0].post(`${path}/leave`);

    for (const socket of sockets) await expectSocketEvent(socket, toRosterEvent(event));
  });

  test('to a player who is removed', async () => {
    const { host, players, event, path } = await hostedEvent(server, 1);
    await players[0].post(`${path}/join`);
    const socket = await players[0].connect();

    await host.delete(`${path}/participants/${players[0].id}`);

    await expectSocketEvent(socket, toRosterEvent(event));
  });
});
