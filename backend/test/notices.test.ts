import { randomUUID } from 'node:crypto';
import { NOTICE_GROUP_OF, NOTICE_GROUPS } from '@cuetown/contract';
import { describe, expect, test } from 'vitest';
import { eveningAt, hostedEvent, lasting } from './support/events.js';
import { serverForFile } from './support/index.js';

const server = serverForFile();

const createTeam = (captain) => captain.post('/teams', { name: `Team ${randomUUID().slice(0, 8)}` });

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
    const team = await createTeam(recipient);
    await actor.post(`/teams/${team.id}/requests`);
    return team.id;
  },
  async teamInvited(recipient, actor) {
    const team = await createTeam(actor);
    await actor.post(`/teams/${team.id}/invitations`, { userId: recipient.id });
    return team.id;
  },
  async teamApproved(recipient, actor) {
    const team = await createTeam(actor);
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
