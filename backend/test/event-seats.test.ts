import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addEvent, hostedEvent, noticeKindsOf } from './support/events.js';
import { idsOf, serverForFile } from './support/index.js';

const server = serverForFile();

const rosterOf = async (viewer, path) =>
  (await viewer.all(`${path}/participants`, { limit: 2 })).map(({ id, attendance }) => [id, attendance]);

describe('seats', () => {
  test('of ten joins at once for two seats, two join and eight see "Event full"', async () => {
    const { host, players, path } = await hostedEvent(server, 10, { capacity: 2 });
    const replies = await Promise.all(players.map((player) => player.call('POST', `${path}/join`)));
    expect(replies.map(({ body }) => body.message ?? body.attendance).sort()).toEqual([
      ...Array(8).fill('Event full'),
      'going',
      'going',
    ]);
    expect(await host.get(path)).toMatchObject({ participantCount: 2, waitingCount: 0 });
  });

  test('joining or leaving twice counts once', async () => {
    const {
      players: [ann],
      event,
      path,
    } = await hostedEvent(server, 1, { capacity: 1 });
    const twice = (action) => Promise.all([1, 2].map(() => ann.post(`${path}/${action}`)));
    expect(await twice('join')).toMatchObject(Array(2).fill({ participantCount: 1, attendance: 'going' }));
    expect(idsOf(await ann.all('/events/going'))).toEqual([event.id]);
    expect(await twice('leave')).toMatchObject(Array(2).fill({ participantCount: 0, attendance: null }));
    expect(await ann.all('/events/going')).toEqual([]);
  });

  test.each([
    ['leaving', ({ seated, path }) => seated.post(`${path}/leave`)],
    ['a removal', ({ host, seated, path }) => host.delete(`${path}/participants/${seated.id}`)],
    ['a larger capacity', ({ host, path }) => host.patch(path, { capacity: 2 })],
    ["the organiser's block", ({ host, seated }) => host.post('/blocks', { userId: seated.id })],
    ["the player's block", ({ host, seated }) => seated.post('/blocks', { userId: host.id })],
    ['account deletion', ({ seated }) => seated.delete('/users/me')],
  ])('a seat freed by %s goes to the first in line, who is told', async (_, freeSeat) => {
    const { host, players, path } = await hostedEvent(server, 3, { capacity: 1 });
    const [seated, first, second] = players;
    for (const player of players) await player.post(`${path}/wait`);
    expect(await second.get(path)).toMatchObject({ waitingCount: 2, waitingPlace: 2 });

    await freeSeat({ host, seated, path });
    const event = await first.get(path);
    expect(event).toMatchObject({ attendance: 'going', participantCount: event.capacity });
    expect(await second.get(path)).toMatchObject({ attendance: 'waiting', waitingPlace: 1 });
    expect([await noticeKindsOf(first), await noticeKindsOf(second)]).toEqual([['eventSeatGiven'], []]);
  });

  test('capacity cannot drop below the count, and lifting it seats everyone', async () => {
    const { host, players, path } = await hostedEvent(server, 4, { capacity: 2 });
    for (const player of players) await player.post(`${path}/wait`);
    await expect(host.patch(path, { capacity: 1 })).rejects.toMatchObject({
      fields: { capacity: expect.stringContaining('2 players') },
    });
    expect(await host.patch(path, { capacity: null })).toMatchObject({
      participantCount: 4,
      waitingCount: 0,
    });
  });

  test('whatever is asked at once, the count is true and nobody waits beside a free seat', async () => {
    const { host, players, venue } = await hostedEvent(server, 5);
    const step = fc.tuple(fc.nat(4), fc.constantFrom('join', 'wait', 'wait', 'leave', 'remove', 'resize'));
    const holds = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 16 }), async (steps) => {
      const path = `/events/${(await addEvent(host, venue, { capacity: 2 })).id}`;
      const statuses = await Promise.all(
        steps.map(([index, action]) => {
          if (action === 'resize') return host.status('PATCH', path, { capacity: index + 1 });
          if (action === 'remove') return host.status('DELETE', `${path}/participants/${players[index].id}`);
          return players[index].status('POST', `${path}/${action}`);
        }),
      );
      const [event, roster] = [await host.get(path), await rosterOf(host, path)];
      expect(Math.max(...statuses)).toBeLessThan(500);
      expect(event.participantCount).toBe(Math.min(event.capacity, roster.length));
      expect(roster.map(([, attendance]) => attendance)).toEqual(
        roster.map((_, turn) => (turn < event.capacity ? 'going' : 'waiting')),
      );
    });
    await fc.assert(holds, { seed: 5, numRuns: 6 });
  });
});

describe('the roster', () => {
  test('a removed player is told and cannot come back, even by leaving first', async () => {
    const {
      host,
      players: [ann],
      path,
    } = await hostedEvent(server, 1);
    await ann.post(`${path}/join`);
    await host.delete(`${path}/participants/${ann.id}`);
    await ann.post(`${path}/leave`);
    expect([await ann.status('POST', `${path}/join`), await ann.status('POST', `${path}/wait`)]).toEqual([
      403, 403,
    ]);
    expect([await noticeKindsOf(ann), await ann.all('/events/going'), await rosterOf(host, path)]).toEqual([
      ['eventSeatRemoved'],
      [],
      [],
    ]);
  });

  test('it names a hidden player only to the organiser and those who know them, and who waits only to the organiser', async () => {
    const { host, players, path } = await hostedEvent(server, 5, { capacity: 2 });
    const [open, hidden, waiter, friend, stranger] = players;
    await hidden.patch('/users/me', { discoverable: false });
    await friend.post('/connections', { userId: hidden.id });
    await hidden.post(`/connections/${friend.id}/accept`);
    for (const player of [open, hidden, waiter]) await player.post(`${path}/wait`);

    const seated = [open, hidden].map(({ id }) => [id, 'going']);
    expect(await rosterOf(host, path)).toEqual([...seated, [waiter.id, 'waiting']]);
    expect(await rosterOf(friend, path)).toEqual(seated);
    expect(await rosterOf(stranger, path)).toEqual([seated[0]]);
    await open.post('/blocks', { userId: stranger.id });
    expect(await rosterOf(stranger, path)).toEqual([]);
    expect(await stranger.get(path)).toMatchObject({ participantCount: 2 });
  });
});
