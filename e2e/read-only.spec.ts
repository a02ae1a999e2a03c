import { A_CUE, sell, talk } from '../backend/test/support/chat.js';
import { openConsole } from '../backend/test/support/console.js';
import { hostedEvent } from '../backend/test/support/events.js';
import { createConversation, openThread } from './support/chat.js';
import { expect, test } from './support/index.js';

test('with the server unreachable, a cold start shows each cached list and disables creation', async ({
  server,
  openApp,
}) => {
  const { host, players, event } = await hostedEvent(server, 1);
  const [viewer] = players;
  await viewer.post('/posts', { text: 'First break and run' });
  await sell(host);
  await (await talk(host, viewer)).say('See you Thursday');
  const tabs = [
    { name: 'Feed', cachedText: 'First break and run', createLabel: 'Write a post' },
    { name: 'Events', cachedText: event.title, createLabel: 'Create event' },
    { name: 'Market', cachedText: A_CUE.title, createLabel: 'Create listing' },
    { name: /^Chats/, cachedText: 'See you Thursday' },
  ];
  const phone = await openApp(viewer);
  for (const { name, cachedText } of tabs) {
    await phone.tap(name);
    await phone.sees(cachedText);
  }
  await expect.poll(phone.stored).toContain('See you Thursday');

  await phone.page.route(`${server.url}/**`, (route) => route.abort('connectionrefused'));
  await phone.getSingleUsePage().routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.restart();

  for (const { name, cachedText, createLabel } of tabs) {
    await phone.tap(name);
    await phone.sees('Offline', cachedText);
    if (createLabel) await expect(phone.control(createLabel)).toBeDisabled();
  }
});

test('a suspension shows its banner and disables writing until the account is reinstated', async ({
  server,
  openApp,
}) => {
  const { ann } = await createConversation(server);
  const moderatorConsole = await openConsole(server);
  const phone = await openApp(ann);
  await openThread(phone);
  await phone.fill({ 'Write a message': 'Rematch?' });

  await moderatorConsole.submit(`/accounts/${ann.id}/suspend`);
  await phone.sees('Account suspended', 'Hello');
  await expect(phone.control('Send')).toBeDisabled();
  await phone.checkScreen('chat-suspended');

  await moderatorConsole.submit(`/accounts/${ann.id}/reinstate`);
  await phone.lacks('Account suspended');
  await expect(phone.control('Send')).toBeEnabled();
});

test('My content lets a suspended user navigate but not delete', async ({ server, openApp }) => {
  const player = await server.player();
  await player.post('/posts', { text: 'Buy my cues' });
  await server.setStatus(player, 'suspended');
  const phone = await openApp(player);

  await phone.tap('Profile', /^My content/, 'Posts, 1');
  await expect(phone.control('Delete older')).toBeDisabled();
  await expect(phone.control('Delete all')).toBeDisabled();
  await phone.tap('Select: Buy my cues');
  await expect(phone.control('Delete 1 post')).toBeDisabled();

  await phone.tap('Back', 'Likes, 0');
  await expect(phone.control('Open Feed')).toBeEnabled();
});
