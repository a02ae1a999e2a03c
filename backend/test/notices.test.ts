import { NOTICE_GROUP_OF, NOTICE_GROUPS } from '@cuetown/contract';
import { describe, expect, test } from 'vitest';
import { eveningAt, hostedEvent, lasting, noticeKindsOf } from './support/events.js';
import { serverForFile } from './support/index.js';
import { findTablesContaining, waitForMailQueue } from './support/own-data.js';
import { addTeam } from './support/teams.js';

const server = serverForFile();

async function joinNewEvent(player) {
  const fixture = await hostedEvent(server, 0);
  await player.post(`${fixture.path}/join`);
  return fixture;
}

/** For each kind of notice, the calls that send one to `recipient`. Each returns the id of the notice's subject. */
const TRIGGERS = {
  async connectionRequested(recipient, actor) {
    await actor.post('/connections', { userId: recipient.id });
    return actor.id;
  },
  async connectionAccepted(recipient, actor) {
    await recipient.post('/connections', { userId: actor.id });
    await actor.post(`/connections/${recipient.id}/accept`);
    return actor.id;
  },
  async postCommented(recipient, actor) {
    const post = await recipient.post('/posts', { text: 'First break and run' });
    await actor.post(`/posts/${post.id}/comments`, { text: 'Well played' });
    return post.id;
  },
  async eventChanged(recipient) {
    const { host, venue, event, path } = await joinNewEvent(recipient);
    await host.patch(path, lasting(eveningAt(venue, 5)));
    return event.id;
  },
  async eventCancelled(recipient) {
    const { host, event, path } = await joinNewEvent(recipient);
    await host.post(`${path}/cancel`, {});
    return event.id;
  },
  async eventSeatGiven(recipient) {
    const { players, event, path } = await hostedEvent(server, 2, { capacity: 2 });
    for (const player of players) await player.post(`${path}/join`);
    await recipient.post(`${path}/wait`);
    await players[0].post(`${path}/leave`);
    return event.id;
  },
  async eventSeatRemoved(recipient) {
    const { host, event, path } = await joinNewEvent(recipient);
    await host.delete(`${path}/participants/${recipient.id}`);
    return event.id;
  },
  async teamRequested(recipient, actor) {
    const team = await addTeam(recipient);
    await actor.post(`/teams/${team.id}/requests`);
    return team.id;
  },
  async teamInvited(recipient, actor) {
    const team = await addTeam(actor);
    await actor.post(`/teams/${team.id}/invitations`, { userId: recipient.id });
    return team.id;
  },
  async teamApproved(recipient, actor) {
    const team = await addTeam(actor);
    await recipient.post(`/teams/${team.id}/requests`);
    await actor.post(`/teams/${team.id}/requests/${recipient.id}/approve`);
    return team.id;
  },
  async teamCaptaincy(recipient, actor) {
    const teamId = await TRIGGERS.teamApproved(recipient, actor);
    await actor.put(`/teams/${teamId}/captain`, { userId: recipient.id });
    return teamId;
  },
};

describe.each(Object.entries(NOTICE_GROUP_OF))('%s', (kind, group) => {
  test('is stored with its subject while every other toggle is off', async () => {
    const recipient = await server.player({ mutedNotices: NOTICE_GROUPS.filter((other) => other !== group) });
    const subjectId = await TRIGGERS[kind](recipient, await server.player());
    expect(await recipient.all('/notices')).toContainEqual(expect.objectContaining({ kind, subjectId }));
  });

  test(`is silenced by the ${group} toggle`, async () => {
    const recipient = await server.player({ mutedNotices: [group] });
    await TRIGGERS[kind](recipient, await server.player());
    expect(await recipient.all('/notices')).toEqual([]);
  });
});

describe('a notice about an event', () => {
  async function createChangeNotice() {
    const recipient = await server.player();
    const fixture = await joinNewEvent(recipient);
    await fixture.host.patch(fixture.path, lasting(eveningAt(fixture.venue, 5)));
    return { recipient, ...fixture };
  }

  test('shows the new title after a rename', async () => {
    const { recipient, host, path } = await createChangeNotice();
    await host.patch(path, { title: 'Friday open' });
    expect(await recipient.all('/notices')).toMatchObject([{ title: 'Friday open' }]);
  });

  test('is hidden by a block with the organiser', async () => {
    const { recipient, host } = await createChangeNotice();
    await host.post('/blocks', { userId: recipient.id });
    expect(await recipient.all('/notices')).toEqual([]);
    expect(await recipient.get('/notices/unread')).toEqual({ count: 0 });
  });

  test("is hidden with the organiser's account, unless it is the cancellation", async () => {
    const { recipient, host } = await createChangeNotice();
    await host.delete('/users/me');
    expect(await noticeKindsOf(recipient)).toEqual(['eventCancelled']);
  });

  test('is deleted with an already cancelled event, unless it is the cancellation', async () => {
    const { recipient, host, path } = await createChangeNotice();
    await host.post(`${path}/cancel`);
    await host.delete(path);
    expect(await noticeKindsOf(recipient)).toEqual(['eventCancelled']);
  });

  test('still has its title just after the event is deleted', async () => {
    const { recipient, host, event, path } = await createChangeNotice();
    await host.delete(path);
    await server.sweep();
    expect(await recipient.all('/notices')).toMatchObject([{ kind: 'eventCancelled', title: event.title }]);
  });

  test('loses its title within an hour of the deletion', async () => {
    const { recipient, host, path } = await createChangeNotice();
    await host.patch(path, { title: 'secret123' });
    await host.delete(path);
    await waitForMailQueue(server);
    await server.sql(`UPDATE events SET deleted_at = deleted_at - interval '1 hour'`);
    await server.sql(`UPDATE notices SET subject_deleted_at = subject_deleted_at - interval '1 hour'`);
    await server.sweep();
    expect(await recipient.all('/notices')).toMatchObject([{ kind: 'eventCancelled', title: null }]);
    expect(await findTablesContaining(server, 'secret123')).toEqual([]);
  });
});

describe('a notice about a team', () => {
  test('shows the new name after a rename', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    await captain.patch(team.path, { name: 'Renamed Rackers' });
    expect(await member.all('/notices')).toMatchObject([{ title: 'Renamed Rackers' }]);
  });

  test('of captaincy is deleted when its recipient leaves the team', async () => {
    const [founder, member] = await server.players(2);
    const team = await addTeam(founder, [member]);
    await founder.put(`${team.path}/captain`, { userId: member.id });
    await member.put(`${team.path}/captain`, { userId: founder.id });
    await member.post(`${team.path}/leave`);
    expect(await member.all('/notices')).toEqual([]);
  });

  test('of a request is deleted when its recipient transfers captaincy', async () => {
    const [founder, member, applicant] = await server.players(3);
    const team = await addTeam(founder, [member]);
    await applicant.post(`${team.path}/requests`);
    await founder.put(`${team.path}/captain`, { userId: member.id });
    expect(await founder.all('/notices')).toEqual([]);
  });
});
