import { talk } from '../backend/test/support/chat.js';
import { createConversation, getMessageTexts, openThread, sendMessage } from './support/chat.js';
import { expect, newTown, test } from './support/index.js';
import { photoFile } from './support/picked-files.js';

const BLOCKED_ERROR = "You can't message this user";

async function createPlayerUpForGame(server, profile) {
  const player = await server.player(profile);
  await player.put('/users/me/up-for-game', { until: new Date(Date.now() + 2 * 3_600_000) });
  return player;
}

test('a newcomer finds an advanced 9-ball player who is up for a game and writes to them, three taps from Home', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const dana = await createPlayerUpForGame(server, {
    homePoint,
    displayName: 'Dana Okafor',
    skill: 'advanced',
    gameTypes: ['nineBall'],
  });
  await createPlayerUpForGame(server, { homePoint, skill: 'beginner', gameTypes: ['nineBall'] });
  const newcomer = await server.player({ homePoint });
  const phone = await openApp(newcomer);

  await phone.tap('2 up for a game', /Advanced.*9-ball/);
  await expect(phone.control('Message')).toBeVisible();
  await phone.checkScreen('player-profile');
  await phone.tap('Message');
  await phone.sees('No messages yet');
  await sendMessage(phone, 'Race to 7 tonight? 🎱');

  const danaChat = await talk(dana, newcomer);
  await expect.poll(() => getMessageTexts(danaChat)).toEqual(['Race to 7 tonight? 🎱']);
});

test('acceptance check 3: after A blocks B, B sees the refusal and A receives nothing', async ({
  server,
  openApp,
}) => {
  const { ann, ben, benChat } = await createConversation(server);
  const annPhone = await openApp(ann);
  const benPhone = await openApp(ben);
  await openThread(annPhone);
  await openThread(benPhone, 'Ann Lee');

  await annPhone.tap('Chat options', 'Block');
  await annPhone.confirm('Block');
  await annPhone.sees('Ben Ortiz is blocked');
  await sendMessage(benPhone, 'Are you there?');

  await benPhone.sees(BLOCKED_ERROR, 'Not sent');
  await benPhone.checkScreen('chat-refused');
  await annPhone.lacks('Are you there?');
  expect(await getMessageTexts(benChat)).toEqual(['Hello']);
});

test("the blocker's refused message can be resent after unblocking", async ({ server, openApp }) => {
  const { ann, ben, benChat } = await createConversation(server);
  await ann.post('/blocks', { userId: ben.id });
  const phone = await openApp(ann);
  await openThread(phone);
  await sendMessage(phone, 'Rematch?');
  await phone.sees(BLOCKED_ERROR);

  await phone.tap('Chat options', 'Unblock');
  await phone.sees('Ben Ortiz is unblocked');
  // Removing this note shifts the thread, which would make the next tap miss.
  await phone.lacks(/^You blocked this player/);
  await phone.tap(/^You: Rematch/, 'Send again');

  await expect.poll(() => getMessageTexts(benChat)).toEqual(['Hello', 'Rematch?']);
  await phone.lacks(BLOCKED_ERROR, 'Not sent');
});

test("Report in the thread menu reports the other member's latest message", async ({ server, openApp }) => {
  const { ann, message } = await createConversation(server);
  const phone = await openApp(ann);
  await openThread(phone);
  await phone.sees('Hello');

  await phone.tap('Chat options', 'Report', /^Abuse/, 'Send report');

  await expect
    .poll(() => server.sql('SELECT target_id FROM reports WHERE reporter_id = $1', [ann.id]))
    .toEqual([{ target_id: message.id }]);
});

test('the unread count rises with each message and clears when the thread opens', async ({
  server,
  openApp,
}) => {
  const { ann, benChat } = await createConversation(server);
  const phone = await openApp(ann);
  await phone.tap('Chats, 1 unread');

  await benChat.say('Corner Pocket at 8. Ask for table 4, it has the new cloth.');
  await expect(phone.control('Chats, 2 unread')).toBeVisible();
  await phone.tap(/^Ben Ortiz.*2 unread$/);
  await expect.poll(() => ann.get('/conversations/unread')).toEqual({ count: 0 });
  await phone.tap('Back');

  await expect(phone.control('Chats')).toBeVisible();
  await expect(phone.control(/unread$/)).toHaveCount(0);
});

test('photos sent in a thread load from the server for a member', async ({ server, openApp }) => {
  const { ann, ben, benChat } = await createConversation(server);
  await benChat.say(undefined, { photoUrls: [(await ben.upload()).url] });
  const phone = await openApp(ann);
  await openThread(phone);

  await phone.tap('Add a photo');
  await phone.pick('Choose from library', await photoFile(), await photoFile());
  await expect(phone.control('Remove photo 2')).toBeVisible();
  await sendMessage(phone, 'Table 4 has the new cloth, and its rails play true 🎱');

  await expect.poll(async () => (await benChat.messages()).at(-1).photos).toHaveLength(2);
  for (const label of ['Open photo 1 of 1', 'Open photo 2 of 2'])
    await expect(phone.control(label).locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  await phone.checkScreen('chat-thread');
});

test('a deleted message reads "Message deleted" for both members', async ({ server, openApp }) => {
  const { ann, ben } = await createConversation(server, 'secret123');
  const annPhone = await openApp(ann);
  const benPhone = await openApp(ben);
  await openThread(annPhone);
  await annPhone.sees('secret123');
  await openThread(benPhone, 'Ann Lee');

  await benPhone.tap(/^You: secret123/, 'Delete');
  await benPhone.confirm('Delete');

  for (const phone of [annPhone, benPhone]) {
    await phone.sees('Message deleted');
    await expect.poll(phone.stored).not.toContain('secret123');
  }
});

test('the thread with a deleted account keeps its text and takes no reply', async ({ server, openApp }) => {
  const { ann, ben } = await createConversation(server);
  const phone = await openApp(ann);
  await openThread(phone);

  await ben.delete('/users/me');

  await phone.sees('Deleted user', 'Hello', /you cannot reply/);
  await expect(phone.field('Write a message')).toHaveCount(0);
});
