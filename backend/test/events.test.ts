import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { addEvent, eveningAt, eventAt, hostedEvent, lasting, noticeKindsOf } from './support/events.js';
import { away, idsOf, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

const statusesOf = (events) => events.map(({ status }) => status);

describe('creating', () => {
  test('bad input gets a message for its field, and saves nothing', async () => {
    const { host, venue } = await hostedEvent(server, 0);
    const start = eveningAt(venue);
    for (const [field, details] of [
      ['endsAt', lasting(start, -1)],
      ['endsAt', lasting(start, 0)],
      ['endsAt', lasting(start, 32 * 24)],
      ['startsAt', lasting(eveningAt(venue, -1), 100)],
      ['startsAt', { startsAt: start.minus({ days: 1 }).toISO({ includeOffset: false }) }],
      ['title', { title: '  ' }],
      ['capacity', { capacity: 0 }],
      ['repeatWeeks', { repeatWeeks: 27 }],
      ['venueId', { venueId: randomUUID() }],
    ]) {
      const { body } = await host.call('POST', '/events', eventAt(venue, details));
      expect(Object.keys(body.fields)).toEqual([field]);
    }
    expect(await host.all('/events/hosting')).toHaveLength(1);
  });

  test('a series sent three times at once is created once, and the reply is its first date', async () => {
    const {
      players: [ann],
      venue,
    } = await hostedEvent(server, 1);
    const details = { clientId: randomUUID(), repeatWeeks: 26 };
    const replies = await Promise.all([1, 2, 3].map(() => addEvent(ann, venue, details)));
    const dates = await ann.all('/events/hosting');
    expect(dates).toHaveLength(26);
    expect(replies).toMatchObject(Array(3).fill({ id: dates[0].id, laterDates: 25, participantCount: 0 }));
  });

  // 2100 has the calendar of 2027: Chicago's clocks go forward on 14 March.
  test.each([
    [
      'keeps 19:00, 167 hours later',
      '2100-03-09T19:00',
      ['2100-03-16T19:00-05:00', '2100-03-16T20:00-05:00'],
    ],
    [
      'keeps its length when the clocks skip it',
      '2100-03-07T02:00',
      ['2100-03-14T03:00-05:00', '2100-03-14T04:00-05:00'],
    ],
  ])('a weekly event in Chicago %s', async (name, first, second) => {
    const host = await server.player();
    const venue = await addVenue(host, { lat: 41.85, lon: -87.65 }, { name });
    await addEvent(host, venue, {
      ...lasting(DateTime.fromISO(first, { zone: 'America/Chicago' }), 1),
      repeatWeeks: 2,
    });
    const [, { startsAt, endsAt }] = await host.all(`/venues/${venue.id}/events`);
    expect([startsAt, endsAt].map(Date.parse)).toEqual(second.map(Date.parse));
  });
});

describe('editing', () => {
  test('players are told of a new time or place and of nothing else, and the list follows', async () => {
    const {
      host,
      players: [ann],
      venue,
      path,
    } = await hostedEvent(server, 1, { entryNote: '$20' });
    await ann.post(`${path}/join`);
    await host.post(`${path}/join`);
    await host.patch(path, {});
    await host.patch(path, eventAt(venue, { title: 'Renamed' }));
    expect(await noticeKindsOf(ann)).toEqual([]);

    const start = eveningAt(venue, 9);
    await host.patch(path, lasting(start));
    await host.patch(path, { venueId: (await addVenue(host, away(venue.point, 8000))).id });
    expect([await noticeKindsOf(ann), await noticeKindsOf(host)]).toEqual([
      ['eventChanged', 'eventChanged'],
      [],
    ]);
    expect(await ann.all('/events', { radiusKm: 5 })).toEqual([]);
    expect(await ann.all('/events', { date: start.toISODate() })).toMatchObject([
      { title: 'Renamed', entryNote: '$20', distanceMetres: 8000 },
    ]);
  });

  test('one new time is checked against the stored other', async () => {
    const { host, venue, path } = await hostedEvent(server, 0);
    for (const change of [
      { startsAt: eveningAt(venue, 4) },
      { endsAt: eveningAt(venue, 2) },
      { startsAt: eveningAt(venue, -1) },
    ])
      expect(await host.status('PATCH', path, change)).toBe(400);
  });

  test('nobody but the organiser edits, cancels, deletes or removes', async () => {
    const {
      players: [ann, ben],
      path,
    } = await hostedEvent(server, 2);
    await ben.post(`${path}/join`);
    expect([
      await ann.status('PATCH', path, { title: 'Mine' }),
      await ann.status('POST', `${path}/cancel`),
      await ann.status('DELETE', path),
      await ann.status('DELETE', `${path}/participants/${ben.id}`),
    ]).toEqual([403, 403, 403, 403]);
  });
});

describe('cancelling and deleting', () => {
  test('a player gets one socket event, one notice, and a letter although SMTP was down', async () => {
    const {
      host,
      players: [ann, ben],
      event,
      path,
    } = await hostedEvent(server, 2);
    await ann.post(`${path}/join`);
    const socket = await ann.connect();
    server.mailbox.down = true;
    await Promise.all([host.post(`${path}/cancel`), host.post(`${path}/cancel`)]);
    const failed = 'SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
    await expect.poll(() => server.sql(failed), { timeout: 20_000 }).toHaveLength(1);
    server.mailbox.down = false;

    expect((await server.mailbox.take(ann.email, /^Cancelled: Thursday/)).text).toContain('19:00');
    expect(socket.heard.filter(({ name }) => name === 'event:cancelled')).toMatchObject([
      { payload: { eventId: event.id } },
    ]);
    socket.close();
    expect(await noticeKindsOf(ann)).toEqual(['eventCancelled']);
    expect(await ann.all('/events')).toEqual([]);
    expect(statusesOf(await ann.all('/events/going'))).toEqual(['cancelled']);
    await expect(ben.post(`${path}/join`)).rejects.toMatchObject({ code: 'event_cancelled' });
    expect(await host.status('PATCH', path, { title: 'Back on' })).toBe(409);
  });

  test('a series is cancelled a date at a time or from a date on, with one letter for all of them', async () => {
    const {
      host,
      players: [ann],
    } = await hostedEvent(server, 1, { repeatWeeks: 5 });
    const ids = idsOf(await host.all('/events/hosting'));
    for (const id of ids.slice(2)) await ann.post(`/events/${id}/join`);
    await host.post(`/events/${ids[1]}/cancel`);
    await host.post(`/events/${ids[3]}/cancel`, { scope: 'fromThisDate' });

    expect(statusesOf(await host.all('/events/hosting'))).toEqual([
      'scheduled',
      'cancelled',
      'scheduled',
      'cancelled',
      'cancelled',
    ]);
    expect(await ann.all('/notices')).toMatchObject([{ kind: 'eventCancelled', subjectId: ids[3] }]);
    expect((await server.mailbox.take(ann.email)).text.match(/19:00/g)).toHaveLength(2);
  });

  test('a deleted event is cancelled, gone at once and then erased, while the news of it stays', async () => {
    const {
      host,
      players: [ann],
      event,
      path,
    } = await hostedEvent(server, 1);
    await ann.post(`${path}/join`);
    await host.delete(path);
    expect([
      await ann.status('GET', path),
      await host.status('GET', path),
      await ann.status('POST', `${path}/leave`),
    ]).toEqual([404, 404, 404]);
    expect([await ann.all('/events/going'), await host.all('/own-content/event')]).toEqual([[], []]);

    await server.sql(`UPDATE events SET deleted_at = now() - interval '1 hour' WHERE id = $1`, [event.id]);
    await server.sweep();
    expect(await server.sql('SELECT id FROM events WHERE id = $1', [event.id])).toEqual([]);
    expect(await noticeKindsOf(ann)).toEqual(['eventCancelled']);
  });

  test('My content deletes an event in the same way', async () => {
    const {
      host,
      players: [ann],
      event,
      path,
    } = await hostedEvent(server, 1);
    await ann.post(`${path}/join`);
    expect(await host.all('/own-content/event')).toMatchObject([{ id: event.id, text: event.title }]);
    await host.post('/own-content/event/delete', { ids: [event.id] });
    expect([await ann.status('GET', path), await noticeKindsOf(ann)]).toEqual([404, ['eventCancelled']]);
  });
});
