import { hostedEvent } from '../backend/test/support/events.js';
import { createConversation } from './support/chat.js';
import { expect, test } from './support/index.js';

test('a notice of each group opens its subject', async ({ server, openApp }) => {
  const { host, players, event, path: eventPath } = await hostedEvent(server, 1);
  const [recipient] = players;
  const actor = await server.player({ displayName: 'Maximiliana “Bank Shot” Wolfenstein 🎱' });
  const post = await recipient.post('/posts', { text: 'First break and run' });
  const team = await recipient.post('/teams', { name: 'Notice Board Bankers' });
  await recipient.post(`${eventPath}/join`);
  await actor.post('/connections', { userId: recipient.id });
  await actor.post(`/posts/${post.id}/comments`, { text: 'Well played' });
  await actor.post(`/teams/${team.id}/requests`);
  await host.post(`${eventPath}/cancel`, {});
  const phone = await openApp(recipient);
  await phone.tap('Notices, 4 unread');
  await phone.checkScreen('notices');

  for (const [noticeLabel, subjectText] of [
    [/asked to connect/, 'Accept'],
    [/commented on your post/, 'Well played'],
    [/asked to join/, team.name],
    [/was cancelled/, event.title],
  ]) {
    await phone.tap(noticeLabel);
    await phone.sees(subjectText);
    await phone.tap('Back');
  }
});

test('turning Messages off in Settings removes the badge from the Chats tab', async ({ server, openApp }) => {
  const { ann } = await createConversation(server);
  const phone = await openApp(ann);
  await phone.tap('Chats, 1 unread');

  await phone.tap('Profile', 'Settings', 'Messages', 'Back', 'Back');

  await expect(phone.control('Chats')).toBeVisible();
  await expect(phone.control(/^Ben Ortiz.*1 unread$/)).toBeVisible();
});
