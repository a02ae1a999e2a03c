import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { hostedEvent, noticeKindsOf } from './support/events.js';
import { idsOf, newTown, serverForFile } from './support/index.js';
import { addTeam } from './support/teams.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

describe('creating a team', () => {
  test('makes its creator the captain and only member', async () => {
    const captain = await server.player();
    expect(await captain.post('/teams', { name: ' The  Bank Shots ' })).toMatchObject({
      name: 'The Bank Shots',
      captainId: captain.id,
      memberCount: 1,
      members: [{ userId: captain.id, role: 'captain', status: 'active' }],
    });
  });

  test('is idempotent for one clientId', async () => {
    const captain = await server.player();
    const body = { name: 'Double Kiss', clientId: randomUUID() };
    const [first, second] = await Promise.all([captain.post('/teams', body), captain.post('/teams', body)]);
    expect(second).toEqual(first);
    expect(idsOf(await captain.all('/teams/mine'))).toEqual([first.id]);
  });

  test('concurrent requests for names that differ only in case, accents or spaces create one team', async () => {
    const names = ['Łódź Breakers', 'lodz breakers', ' LODZ   BREAKERS ', 'Lódz\u00a0Breakers\u200b'];
    const captains = await server.players(names.length);
    const statuses = await Promise.all(
      captains.map((captain, index) => captain.status('POST', '/teams', { name: names[index] })),
    );
    expect(statuses.sort()).toEqual([201, 409, 409, 409]);
  });
});

describe('editing a team', () => {
  test("rejects another team's name", async () => {
    const captain = await server.player();
    const [team, otherTeam] = [await addTeam(captain), await addTeam(captain)];
    await expect(captain.patch(team.path, { name: otherTeam.name.toUpperCase() })).rejects.toMatchObject({
      statusCode: 409,
      fields: { name: 'Another team already has this name' },
    });
  });

  test('accepts its own name in another case', async () => {
    const captain = await server.player();
    const team = await addTeam(captain, [], { name: 'rail birds' });
    expect(await captain.patch(team.path, { name: 'Rail Birds' })).toMatchObject({ name: 'Rail Birds' });
  });

  test('of two concurrent renames to one name, one succeeds', async () => {
    const captains = await server.players(2);
    const teams = await Promise.all(captains.map((captain) => addTeam(captain)));
    const statuses = await Promise.all(
      captains.map((captain, index) => captain.status('PATCH', teams[index].path, { name: 'Cue Masters' })),
    );
    expect(statuses.sort()).toEqual([200, 409]);
  });

  test('changes only the fields in the request', async () => {
    const captain = await server.player();
    const venue = await addVenue(captain, newTown());
    const team = await addTeam(captain, [], { homeVenueId: venue.id, description: 'Tuesdays' });
    expect(await captain.patch(team.path, { homeVenueId: null })).toMatchObject({
      name: team.name,
      homeVenue: null,
      description: 'Tuesdays',
    });
  });

  test('rejects an unknown homeVenueId', async () => {
    const captain = await server.player();
    const team = await addTeam(captain);
    expect(await captain.status('PATCH', team.path, { homeVenueId: randomUUID() })).toBe(404);
  });
});

test('a home venue remains after its author deletes it', async () => {
  const [captain, author] = await server.players(2);
  const venue = await addVenue(author, newTown());
  const team = await addTeam(captain, [], { homeVenueId: venue.id });
  await author.delete(`/venues/${venue.id}`);
  expect(await captain.get(team.path)).toMatchObject({ homeVenue: { name: venue.name } });
});

describe('searching', () => {
  async function searchNames(player, q: string) {
    const teams = await player.all('/teams', { q, limit: 2 });
    return teams.map(({ name }) => name);
  }

  test('matches any part of a name, ignoring case, accents and spaces', async () => {
    const [captain, player] = await server.players(2);
    const names = ['Amigos de São Paulo', 'Os São Paulo Oito', 'São Paulo Sharks'];
    for (const name of names) await addTeam(captain, [], { name });
    expect(await searchNames(player, ' SAO   paulo ')).toEqual(names);
  });

  test('treats an SQL wildcard as a literal', async () => {
    const captain = await server.player();
    for (const name of ['100% Chalk', '100 Breaks']) await addTeam(captain, [], { name });
    expect(await searchNames(captain, '100%')).toEqual(['100% Chalk']);
  });
});

test("the captain's routes return 403 to members and non-members", async () => {
  const { host: captain, players, event } = await hostedEvent(server, 3);
  const [member, applicant, invitee] = players;
  const { path } = await addTeam(captain, [member]);
  await applicant.post(`${path}/requests`);
  await captain.post(`${path}/invitations`, { userId: invitee.id });
  const captainRoutes = [
    ['PATCH', path, { description: 'Changed' }],
    ['DELETE', path],
    ['POST', `${path}/requests/${applicant.id}/approve`],
    ['POST', `${path}/requests/${applicant.id}/decline`],
    ['POST', `${path}/invitations`, { userId: applicant.id }],
    ['DELETE', `${path}/invitations/${invitee.id}`],
    ['DELETE', `${path}/members/${captain.id}`],
    ['PUT', `${path}/captain`, { userId: member.id }],
    ['PUT', `${path}/events/${event.id}`],
    ['DELETE', `${path}/events/${event.id}`],
  ];
  for (const [method, route, body] of captainRoutes) {
    expect(await member.status(method, route, body), `${method} ${route}`).toBe(403);
    expect(await applicant.status(method, route, body), `${method} ${route}`).toBe(403);
  }
});

describe('a linked event', () => {
  async function linkEvent() {
    const { host, players, event } = await hostedEvent(server, 2);
    const [captain, viewer] = players;
    const team = await addTeam(captain);
    const eventsPath = `${team.path}/events`;
    await captain.put(`${eventsPath}/${event.id}`);
    return { host, captain, viewer, event, eventsPath };
  }

  test('is listed once, however often it is linked', async () => {
    const { captain, viewer, event, eventsPath } = await linkEvent();
    await captain.put(`${eventsPath}/${event.id}`);
    expect(idsOf(await viewer.all(eventsPath))).toEqual([event.id]);
  });

  test('is not listed once unlinked', async () => {
    const { captain, viewer, event, eventsPath } = await linkEvent();
    await captain.delete(`${eventsPath}/${event.id}`);
    expect(await viewer.all(eventsPath)).toEqual([]);
  });

  test('is neither listed nor linkable once cancelled', async () => {
    const { host, captain, event, eventsPath } = await linkEvent();
    await host.post(`/events/${event.id}/cancel`);
    expect(await captain.all(eventsPath)).toEqual([]);
    expect(await captain.status('PUT', `${eventsPath}/${event.id}`)).toBe(404);
  });

  test('is hidden from a viewer whom its organiser blocked', async () => {
    const { host, viewer, eventsPath } = await linkEvent();
    await host.post('/blocks', { userId: viewer.id });
    expect(await viewer.all(eventsPath)).toEqual([]);
  });
});

describe('deleting a team', () => {
  test('removes its memberships and notices', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    await captain.delete(team.path);
    expect(await member.status('GET', team.path)).toBe(404);
    expect(await member.all('/teams/mine')).toEqual([]);
    expect(await noticeKindsOf(member)).toEqual([]);
  });

  test('releases its name', async () => {
    const captain = await server.player();
    const team = await addTeam(captain);
    await captain.delete(team.path);
    expect(await captain.status('POST', '/teams', { name: team.name })).toBe(201);
  });

  test('through My content works only for its captain', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    await member.call('POST', '/own-content/team/delete', { ids: [team.id] });
    expect(await captain.status('GET', team.path)).toBe(200);
    await captain.post('/own-content/team/delete', { ids: [team.id] });
    expect(await captain.status('GET', team.path)).toBe(404);
  });
});
