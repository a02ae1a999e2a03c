import { describe, expect, test } from 'vitest';
import { noticeKindsOf } from './support/events.js';
import { serverForFile } from './support/index.js';
import { expectSocketEvent } from './support/socket-events.js';
import { addTeam, getMemberIds } from './support/teams.js';

const server = serverForFile();

describe('a request to join', () => {
  async function createRequest() {
    const [captain, applicant] = await server.players(2);
    const team = await addTeam(captain);
    await applicant.post(`${team.path}/requests`);
    return { captain, applicant, team };
  }

  test('notifies the captain', async () => {
    const { captain, applicant, team } = await createRequest();
    expect(await captain.all('/notices')).toMatchObject([
      { kind: 'teamRequested', actor: { id: applicant.id }, subjectId: team.id, title: team.name },
    ]);
  });

  test('is listed only for the captain', async () => {
    const { captain, applicant, team } = await createRequest();
    expect(await captain.get(team.path)).toMatchObject({
      requests: [{ userId: applicant.id }],
      requestCount: 1,
    });
    expect(await applicant.get(team.path)).toMatchObject({ requests: [], requestCount: 0 });
  });

  test('is rejected while another is pending', async () => {
    const { applicant, team } = await createRequest();
    expect(await applicant.status('POST', `${team.path}/requests`)).toBe(409);
  });

  test('cannot be accepted by the applicant', async () => {
    const { applicant, team } = await createRequest();
    expect(await applicant.status('POST', `${team.path}/invitations/accept`)).toBe(404);
  });

  test('once approved, makes the applicant a member and notifies them', async () => {
    const { captain, applicant, team } = await createRequest();
    await captain.post(`${team.path}/requests/${applicant.id}/approve`);
    expect(await applicant.all('/teams/mine')).toMatchObject([{ myStatus: 'active', memberCount: 2 }]);
    expect(await noticeKindsOf(applicant)).toEqual(['teamApproved']);
  });

  test('once declined, is deleted with its notice', async () => {
    const { captain, applicant, team } = await createRequest();
    await captain.post(`${team.path}/requests/${applicant.id}/decline`);
    expect(await applicant.all('/teams/mine')).toEqual([]);
    expect(await noticeKindsOf(captain)).toEqual([]);
  });

  test('once withdrawn, is deleted with its notice', async () => {
    const { captain, applicant, team } = await createRequest();
    await applicant.post(`${team.path}/leave`);
    expect(await applicant.all('/teams/mine')).toEqual([]);
    expect(await noticeKindsOf(captain)).toEqual([]);
  });
});

describe('an invitation', () => {
  async function createInvitation() {
    const [captain, invitee] = await server.players(2);
    const team = await addTeam(captain);
    await captain.post(`${team.path}/invitations`, { userId: invitee.id });
    return { captain, invitee, team };
  }

  test('notifies the invitee', async () => {
    const { invitee } = await createInvitation();
    expect(await noticeKindsOf(invitee)).toEqual(['teamInvited']);
  });

  test('cannot be approved by the captain', async () => {
    const { captain, invitee, team } = await createInvitation();
    expect(await captain.status('POST', `${team.path}/requests/${invitee.id}/approve`)).toBe(404);
  });

  test('once accepted, makes the invitee a member', async () => {
    const { captain, invitee, team } = await createInvitation();
    await invitee.post(`${team.path}/invitations/accept`);
    expect(await getMemberIds(captain, team)).toEqual([captain.id, invitee.id]);
  });

  test('once refused, is deleted with its notice', async () => {
    const { invitee, team } = await createInvitation();
    await invitee.post(`${team.path}/leave`);
    expect(await invitee.all('/teams/mine')).toEqual([]);
    expect(await noticeKindsOf(invitee)).toEqual([]);
  });

  test('once withdrawn, is deleted with its notice', async () => {
    const { captain, invitee, team } = await createInvitation();
    await captain.delete(`${team.path}/invitations/${invitee.id}`);
    expect(await invitee.all('/teams/mine')).toEqual([]);
    expect(await noticeKindsOf(invitee)).toEqual([]);
  });

  test("concurrent with the same player's request, makes them a member", async () => {
    const [captain, player] = await server.players(2);
    const team = await addTeam(captain);
    await Promise.all([
      player.post(`${team.path}/requests`),
      captain.post(`${team.path}/invitations`, { userId: player.id }),
    ]);
    expect(await getMemberIds(captain, team)).toEqual([captain.id, player.id]);
  });
});

describe('the limit of 30 members', () => {
  test('holds under 34 concurrent approvals and acceptances', async () => {
    const captain = await server.player();
    const [applicants, invitees] = [await server.players(17), await server.players(17)];
    const { path } = await addTeam(captain);
    for (const applicant of applicants) await applicant.post(`${path}/requests`);
    for (const invitee of invitees) await captain.post(`${path}/invitations`, { userId: invitee.id });

    const responses = await Promise.all([
      ...applicants.map(({ id }) => captain.call('POST', `${path}/requests/${id}/approve`)),
      ...invitees.map((invitee) => invitee.call('POST', `${path}/invitations/accept`)),
    ]);
    const errorMessages = responses.filter(({ status }) => status !== 200).map(({ body }) => body.message);
    expect(errorMessages).toEqual(Array(5).fill('This team is full: it can have at most 30 members'));
    expect(await captain.get(path)).toMatchObject({ memberCount: 30 });
  });

  test('holds when a replaced member cancels their account deletion', async () => {
    const [captain, applicant, ...members] = await server.players(31);
    const { path } = await addTeam(captain, members);
    await members[0].delete('/users/me');
    await applicant.post(`${path}/requests`);
    await captain.post(`${path}/requests/${applicant.id}/approve`);
    await server.setStatus(members[0], 'active');
    expect(await captain.get(path)).toMatchObject({ memberCount: 30 });
  });
});

describe('a removed member', () => {
  async function removeMember() {
    const [captain, member] = await server.players(2);
    const { path } = await addTeam(captain, [member]);
    await captain.delete(`${path}/members/${member.id}`);
    return { captain, member, path };
  }

  test('no longer has the team in their list', async () => {
    const { member } = await removeMember();
    expect(await member.all('/teams/mine')).toEqual([]);
  });

  test('cannot request to rejoin, even after leaving, blocking and unblocking', async () => {
    const { captain, member, path } = await removeMember();
    await member.call('POST', `${path}/leave`);
    await member.post('/blocks', { userId: captain.id });
    await member.delete(`/blocks/${captain.id}`);
    await expect(member.post(`${path}/requests`)).rejects.toMatchObject({ code: 'removed_from_team' });
  });

  test('can rejoin by invitation', async () => {
    const { captain, member, path } = await removeMember();
    await captain.post(`${path}/invitations`, { userId: member.id });
    expect(await member.post(`${path}/invitations/accept`)).toMatchObject({ status: 'active' });
  });
});

describe('a non-discoverable player on a roster', () => {
  async function addTeamWithHiddenCaptain() {
    const captain = await server.player({ discoverable: false });
    const [member, viewer] = await server.players(2);
    return { captain, member, viewer, team: await addTeam(captain, [member]) };
  }

  test('is named to teammates', async () => {
    const { captain, member, team } = await addTeamWithHiddenCaptain();
    expect(await getMemberIds(member, team)).toEqual([captain.id, member.id]);
  });

  test('is named to connections', async () => {
    const { captain, member, viewer, team } = await addTeamWithHiddenCaptain();
    await viewer.post('/connections', { userId: captain.id });
    await captain.post(`/connections/${viewer.id}/accept`);
    expect(await getMemberIds(viewer, team)).toEqual([captain.id, member.id]);
  });

  test('is only counted for an applicant', async () => {
    const { captain, member, viewer, team } = await addTeamWithHiddenCaptain();
    await viewer.post(`${team.path}/requests`);
    const response = await viewer.get(team.path);
    expect(response).toMatchObject({ memberCount: 2, members: [{ userId: member.id }] });
    expect(JSON.stringify(response)).not.toContain(captain.id);
  });
});

describe.each(['captain', 'member'])('a block between captain and member, made by the %s', (blockerRole) => {
  async function createBlock() {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    if (blockerRole === 'captain') await captain.post('/blocks', { userId: member.id });
    else await member.post('/blocks', { userId: captain.id });
    return { captain, member, team };
  }

  test('ends the membership', async () => {
    const { captain, team } = await createBlock();
    expect(await captain.get(team.path)).toMatchObject({ memberCount: 1 });
  });

  test('hides the team from the former member', async () => {
    const { member, team } = await createBlock();
    expect(await member.status('GET', team.path)).toBe(404);
    expect(await member.all('/teams', { q: team.name })).toEqual([]);
  });

  test('prevents requests and invitations', async () => {
    const { captain, member, team } = await createBlock();
    expect(await member.status('POST', `${team.path}/requests`)).toBe(404);
    expect(await captain.status('POST', `${team.path}/invitations`, { userId: member.id })).toBe(404);
  });
});

test('a block between two members hides each from the other, and keeps both in the team', async () => {
  const [captain, blocker, blocked] = await server.players(3);
  const team = await addTeam(captain, [blocker, blocked]);
  await blocker.post('/blocks', { userId: blocked.id });
  expect(await getMemberIds(blocker, team)).toEqual([captain.id, blocker.id]);
  expect(await getMemberIds(blocked, team)).toEqual([captain.id, blocked.id]);
  expect(await getMemberIds(captain, team)).toEqual([captain.id, blocker.id, blocked.id]);
});

describe('team:roster is emitted', () => {
  const toRosterEvent = (team) => ({ name: 'team:roster', payload: { teamId: team.id } });

  test('to the captain when an invitation is accepted', async () => {
    const [captain, invitee] = await server.players(2);
    const team = await addTeam(captain);
    await captain.post(`${team.path}/invitations`, { userId: invitee.id });
    const socket = await captain.connect();

    await invitee.post(`${team.path}/invitations/accept`);

    await expectSocketEvent(socket, toRosterEvent(team));
  });

  test('to a member who is removed', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    const socket = await member.connect();

    await captain.delete(`${team.path}/members/${member.id}`);

    await expectSocketEvent(socket, toRosterEvent(team));
  });

  test('to a member who becomes captain', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    const socket = await member.connect();

    await captain.put(`${team.path}/captain`, { userId: member.id });

    await expectSocketEvent(socket, toRosterEvent(team));
  });
});
