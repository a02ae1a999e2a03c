import { beforeAll, describe, expect, test } from 'vitest';
import { endGracePeriod, getUploadIds, listUploadFiles, runPurge } from './support/account-deletion.js';
import { talk } from './support/chat.js';
import { serverForFile } from './support/index.js';
import { createFullAccount, findTablesContaining } from './support/own-data.js';

const server = serverForFile();

async function purgeAccounts(...users) {
  await endGracePeriod(server, ...users);
  await runPurge(server);
}

describe('an account with every kind of content', () => {
  let owner, friend, bystander, ownerContent, friendContent, conversation, markers;
  let ownerUploadIds: string[];

  beforeAll(async () => {
    ({ owner, friend, bystander, ownerContent, friendContent, conversation, markers } =
      await createFullAccount(server));
    ownerUploadIds = await getUploadIds(server, owner);
  });

  /** Other users must see the same state during the grace period and after the purge. */
  function testOtherUsersView() {
    test('its likes and comments are not counted', async () => {
      expect(await friend.get(`/posts/${friendContent.post.id}`)).toMatchObject({
        likeCount: 1,
        commentCount: 1,
      });
    });

    test('its seat belongs to the first user on the waiting list', async () => {
      expect(await bystander.get(`/events/${friendContent.event.id}`)).toMatchObject({
        participantCount: 1,
        attendance: 'going',
        waitingCount: 0,
      });
    });

    test('its team is captained by the longest-standing member', async () => {
      expect(await friend.get(`/teams/${ownerContent.team.id}`)).toMatchObject({
        captainId: friend.id,
        memberCount: 2,
      });
    });

    test('it is not counted as a team member or a regular', async () => {
      expect(await friend.get(`/teams/${friendContent.team.id}`)).toMatchObject({ memberCount: 2 });
      expect(await friend.get(`/venues/${friendContent.venue.id}`)).toMatchObject({ regularCount: 1 });
    });

    test('its venue remains without an author', async () => {
      expect(await friend.get(`/venues/${ownerContent.venue.id}`)).toMatchObject({
        createdBy: null,
        regularCount: 2,
      });
    });

    test('its message text remains without a name or photos', async () => {
      expect(await friend.get(`/conversations/${conversation.id}`)).toMatchObject({ player: null });
      expect(await friend.all(`/conversations/${conversation.id}/messages`)).toContainEqual(
        expect.objectContaining({ text: ownerContent.message.text, photos: [] }),
      );
    });

    test('its profile, content and media return 404', async () => {
      const { post, listing, event, emptyTeam, business } = ownerContent;
      const paths = [
        `/users/${owner.id}`,
        `/posts/${post.id}`,
        `/listings/${listing.id}`,
        `/events/${event.id}`,
        `/teams/${emptyTeam.id}`,
        `/businesses/${business.id}`,
        post.media[0].url,
      ];
      for (const path of paths) expect(await friend.status('GET', path), path).toBe(404);
    });

    test('no list mentions it', async () => {
      const paths = [
        '/posts',
        '/listings',
        '/events',
        '/teams/mine',
        '/connections',
        '/conversations',
        '/users/nearby',
      ];
      for (const path of paths)
        expect(JSON.stringify(await friend.all(path)), path).not.toContain(markers.owner);
    });
  }

  describe('before the deletion request', () => {
    test('its texts and files are stored', async () => {
      // 11 files, and 8 copies that reports hold.
      expect(await listUploadFiles(server, ownerUploadIds)).toHaveLength(19);
      expect(await findTablesContaining(server, markers.owner)).toEqual(
        expect.arrayContaining(['blocks', 'notices', 'posts', 'reports']),
      );
    });

    test('the preview lists the affected events and teams', async () => {
      const { event, team, emptyTeam } = ownerContent;
      expect(await owner.get('/users/me/deletion-preview')).toMatchObject({
        cancelledEvents: [{ title: event.title, date: event.day, playerCount: 2 }],
        cancelledEventCount: 1,
        freedSeatCount: 1,
        captainedTeams: expect.arrayContaining([
          { id: team.id, name: team.name, successor: expect.objectContaining({ id: friend.id }) },
          { id: emptyTeam.id, name: emptyTeam.name, successor: null },
        ]),
        otherTeamCount: 1,
      });
    });
  });

  describe('during the grace period', () => {
    beforeAll(async () => {
      await owner.delete('/users/me');
    });

    testOtherUsersView();

    test('participants and the waiting list are e-mailed about its cancelled event', async () => {
      for (const { email } of [friend, bystander])
        expect((await server.mailbox.take(email, /Cancelled/)).text).toContain(ownerContent.event.title);
    });
  });

  describe('after the purge', () => {
    beforeAll(() => purgeAccounts(owner));

    testOtherUsersView();

    test('its past event remains without an organiser', async () => {
      expect(await friend.get(`/events/${ownerContent.pastEvent.id}`)).toMatchObject({
        organizer: null,
        business: null,
        participantCount: 2,
      });
    });

    test('it is not counted at past events', async () => {
      expect(await friend.get(`/events/${friendContent.pastEvent.id}`)).toMatchObject({
        participantCount: 1,
      });
    });

    test('no table contains its name, texts, address or upload ids', async () => {
      for (const text of [markers.owner, owner.email, ...ownerUploadIds])
        expect(await findTablesContaining(server, text), text).toEqual([]);
    });

    test('its id remains only in the reader list of chat photos that it received', async () => {
      expect(await findTablesContaining(server, owner.id)).toEqual(['uploads']);
    });

    test('its message text remains only in the conversation', async () => {
      expect(await findTablesContaining(server, markers.message)).toEqual(['messages']);
    });

    test('its files are erased, and no other user’s', async () => {
      expect(await listUploadFiles(server, ownerUploadIds)).toEqual([]);
      expect(await listUploadFiles(server, await getUploadIds(server, friend))).toHaveLength(11);
    });
  });
});

test('a deletion request removes the user from waiting lists', async () => {
  const { owner, bystander, ownerContent } = await createFullAccount(server);
  const path = `/events/${ownerContent.event.id}`;
  expect(await owner.get(path)).toMatchObject({ waitingCount: 1 });
  await bystander.delete('/users/me');
  expect(await owner.get(path)).toMatchObject({ participantCount: 1, waitingCount: 0 });
});

describe('two teammates who request deletion concurrently', () => {
  let fixture;

  beforeAll(async () => {
    fixture = await createFullAccount(server);
    const { owner, friend } = fixture;
    await Promise.all([owner.delete('/users/me'), friend.delete('/users/me')]);
    await purgeAccounts(owner, friend);
  });

  test('pass both teams to the remaining member', async () => {
    const { bystander, ownerContent, friendContent } = fixture;
    for (const { id } of [ownerContent.team, friendContent.team])
      expect(await bystander.get(`/teams/${id}`)).toMatchObject({ captainId: bystander.id, memberCount: 1 });
  });

  test('leave no row behind, their conversation included', async () => {
    const { owner, friend, markers } = fixture;
    for (const text of [markers.owner, markers.friend, markers.message, friend.id, owner.email])
      expect(await findTablesContaining(server, text), text).toEqual([]);
  });
});

describe('eraseMessages', () => {
  async function sendUnreadMessage() {
    const [sender, recipient] = await server.players(2);
    const chat = await talk(sender, recipient);
    await chat.say('Good game');
    chat.socket.close();
    return { sender, recipient, conversationId: chat.id };
  }

  test('removes the user’s message text and keeps the other member’s', async () => {
    const { owner, friend, friendContent, conversation, markers } = await createFullAccount(server);
    const getTexts = async () =>
      (await friend.all(`/conversations/${conversation.id}/messages`)).map(({ text }) => text).sort();
    await owner.delete('/users/me', { eraseMessages: true });
    expect(await getTexts()).toEqual(['', friendContent.message.text]);
    await purgeAccounts(owner);
    expect(await getTexts()).toEqual(['', friendContent.message.text]);
    expect(await findTablesContaining(server, markers.message)).toEqual([]);
  });

  test('removes the erased messages from the unread count', async () => {
    const { sender, recipient } = await sendUnreadMessage();
    await sender.delete('/users/me', { eraseMessages: true });
    expect(await recipient.get('/conversations/unread')).toEqual({ count: 0 });
  });

  test("in a second deletion request invalidates the recipient's cached thread", async () => {
    const { sender, recipient, conversationId } = await sendUnreadMessage();
    await sender.delete('/users/me');
    await server.anonymous.post('/delete-account', { email: sender.email });
    const { link } = await server.mailbox.take(sender.email, /Confirm deleting/);
    const { checkedAt } = await recipient.get('/conversations/deletions');
    await server.anonymous.post(link, { eraseMessages: true });
    const { conversationIds } = await recipient.get('/conversations/deletions', { since: checkedAt });
    expect(conversationIds).toEqual([conversationId]);
  });
});
