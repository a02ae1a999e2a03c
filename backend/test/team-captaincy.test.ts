import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { noticeKindsOf } from './support/events.js';
import { serverForFile } from './support/index.js';
import { backdateDeletion } from './support/own-data.js';
import { addTeam, getMemberIds } from './support/teams.js';

const server = serverForFile();

test('a captain can neither leave nor remove themselves', async () => {
  const [captain, member] = await server.players(2);
  const { path } = await addTeam(captain, [member]);
  const expectedError = { statusCode: 409, code: 'captain_must_transfer' };
  await expect(captain.post(`${path}/leave`)).rejects.toMatchObject(expectedError);
  await expect(captain.delete(`${path}/members/${captain.id}`)).rejects.toMatchObject(expectedError);
});

describe('a transfer of captaincy', () => {
  test('lets the former captain leave', async () => {
    const [captain, member] = await server.players(2);
    const { path } = await addTeam(captain, [member]);
    await captain.put(`${path}/captain`, { userId: member.id });
    await captain.post(`${path}/leave`);
    expect(await member.get(path)).toMatchObject({ members: [{ userId: member.id, role: 'captain' }] });
  });

  test('notifies the new captain', async () => {
    const [captain, member] = await server.players(2);
    const { path } = await addTeam(captain, [member]);
    await captain.put(`${path}/captain`, { userId: member.id });
    expect(await noticeKindsOf(member)).toContain('teamCaptaincy');
  });

  test('is rejected for a player who is only invited', async () => {
    const [captain, invitee] = await server.players(2);
    const { path } = await addTeam(captain);
    await captain.post(`${path}/invitations`, { userId: invitee.id });
    expect(await captain.status('PUT', `${path}/captain`, { userId: invitee.id })).toBe(404);
  });

  test('removes members who have a block with the new captain', async () => {
    const [captain, successor, blocker] = await server.players(3);
    const team = await addTeam(captain, [successor, blocker]);
    await blocker.post('/blocks', { userId: successor.id });
    await captain.put(`${team.path}/captain`, { userId: successor.id });
    expect(await getMemberIds(captain, team)).toEqual([successor.id, captain.id]);
  });

  test('succeeds once when sent concurrently for several members', async () => {
    const [captain, ...members] = await server.players(4);
    const { path } = await addTeam(captain, members);
    const statuses = await Promise.all(
      members.map(({ id }) => captain.status('PUT', `${path}/captain`, { userId: id })),
    );
    expect(statuses.toSorted()).toEqual([204, 403, 403]);
    expect(await captain.get(path)).toMatchObject({ captainId: members[statuses.indexOf(204)].id });
  });
});

describe("deleting the captain's account", () => {
  test('passes captaincy to the member who joined first, not who asked first', async () => {
    const [captain, askedFirst, joinedFirst] = await server.players(3);
    const { path } = await addTeam(captain);
    for (const applicant of [askedFirst, joinedFirst]) await applicant.post(`${path}/requests`);
    for (const { id } of [joinedFirst, askedFirst]) await captain.post(`${path}/requests/${id}/approve`);
    await captain.delete('/users/me');
    expect(await askedFirst.get(path)).toMatchObject({ captainId: joinedFirst.id, memberCount: 2 });
  });

  test('deletes a team that has no other active member', async () => {
    const [captain, applicant] = await server.players(2);
    const { path } = await addTeam(captain);
    await applicant.post(`${path}/requests`);
    await captain.delete('/users/me');
    expect(await applicant.status('GET', path)).toBe(404);
  });

  test('skips successors who delete their accounts concurrently', async () => {
    const [captain, first, second, third] = await server.players(4);
    const { path } = await addTeam(captain, [first, second, third]);
    await Promise.all([captain, first, second].map((player) => player.delete('/users/me')));
    expect(await third.get(path)).toMatchObject({ captainId: third.id, memberCount: 1 });
  });

  test('leaves the team intact after the purge', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    await captain.delete('/users/me');
    await backdateDeletion(server, captain);
    await server.sweep();
    expect(await getMemberIds(member, team)).toEqual([member.id]);
  });

  test('if cancelled, restores membership but not captaincy', async () => {
    const [captain, member] = await server.players(2);
    const { path } = await addTeam(captain, [member]);
    await captain.delete('/users/me');
    await server.setStatus(captain, 'active');
    expect((await member.get(path)).members).toMatchObject([
      { userId: member.id, role: 'captain' },
      { userId: captain.id, role: 'member' },
    ]);
  });
});

describe('any concurrent roster operations', () => {
  const PLAYER_COUNT = 4;
  const OPERATIONS = {
    requestToJoin: (actor, path) => actor.call('POST', `${path}/requests`),
    leaveTeam: (actor, path) => actor.call('POST', `${path}/leave`),
    invitePlayer: (actor, path, userId) => actor.call('POST', `${path}/invitations`, { userId }),
    removeMember: (actor, path, userId) => actor.call('DELETE', `${path}/members/${userId}`),
    transferCaptaincy: (actor, path, userId) => actor.call('PUT', `${path}/captain`, { userId }),
    blockPlayer: (actor, _path, userId) => actor.call('POST', '/blocks', { userId }),
  };
  const playerIndex = fc.nat(PLAYER_COUNT - 1);
  const operation = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    actorIndex: playerIndex,
    targetIndex: playerIndex,
  });

  const readRoster = (teamId: string) =>
    server.sql(
      `SELECT m.status, m.user_id = t.captain_id AS "isCaptain", EXISTS (SELECT FROM blocks
         WHERE (blocker_id, blocked_id) IN ((m.user_id, t.captain_id), (t.captain_id, m.user_id))) AS "hasBlock"
       FROM teams t JOIN team_members m ON m.team_id = t.id WHERE t.id = $1 AND m.status <> 'removed'`,
      [teamId],
    );

  test('leave one active captain, who has no block with anyone on the roster', async () => {
    const players = await server.players(PLAYER_COUNT);
    const operationLists = fc.array(operation, { minLength: 3, maxLength: 6 });
    const property = fc.asyncProperty(operationLists, playerIndex, async (operations, successorIndex) => {
      await server.sql('DELETE FROM blocks');
      const { id, path } = await addTeam(players[0], [players[1], players[2]]);
      const responses = await Promise.all([
        ...operations.map(({ name, actorIndex, targetIndex }) =>
          OPERATIONS[name](players[actorIndex], path, players[targetIndex].id),
        ),
        OPERATIONS.transferCaptaincy(players[0], path, players[successorIndex].id),
      ]);

      // A deadlock is reported with the code `overtaken`.
      expect(responses.filter(({ status, body }) => status >= 500 || body.code === 'overtaken')).toEqual([]);
      const roster = await readRoster(id);
      expect(roster.filter(({ isCaptain }) => isCaptain)).toMatchObject([{ status: 'active' }]);
      expect(roster.filter(({ hasBlock }) => hasBlock)).toEqual([]);
    });
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });
});
