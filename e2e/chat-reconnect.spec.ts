import { JwtService } from '@nestjs/jwt';
import { createConversation, getMessageTexts, openThread, sendMessage } from './support/chat.js';
import { expect, test } from './support/index.js';
import { photoFile } from './support/picked-files.js';

/** Playwright applies a WebSocket route from the next page load, so this restarts the app. */
async function interceptSocket(phone, handleConnection) {
  await phone.getSingleUsePage().routeWebSocket(/socket\.io/, handleConnection);
  await phone.restart();
}

test('the socket drops before the acknowledgement and the app resends: one row, one bubble', async ({
  server,
  openApp,
}) => {
  const { ann, benChat } = await createConversation(server);
  const phone = await openApp(ann);
  let sendCount = 0;
  await interceptSocket(phone, (clientSocket) => {
    const serverSocket = clientSocket.connectToServer();
    let dropsNextFrame = false;
    clientSocket.onMessage((frame) => {
      if (frame.includes('message:send')) {
        sendCount += 1;
        dropsNextFrame = sendCount === 1;
      }
      serverSocket.send(frame);
    });
    serverSocket.onMessage((frame) => (dropsNextFrame ? clientSocket.close() : clientSocket.send(frame)));
  });
  await openThread(phone);

  await sendMessage(phone, 'Only once');

  await expect.poll(() => sendCount).toBe(2);
  await phone.lacks('Not sent', 'Sending…');
  await expect(phone.text('Only once')).toHaveCount(1);
  expect(await getMessageTexts(benChat)).toEqual(['Hello', 'Only once']);
});

test('an unsent message and its photo survive a restart and are sent on reconnection', async ({
  server,
  openApp,
}) => {
  const { ann, benChat } = await createConversation(server);
  const phone = await openApp(ann);
  await openThread(phone);
  await phone.tap('Add a photo');
  await phone.pick('Choose from library', await photoFile());
  await expect(phone.control('Remove photo 1')).toBeVisible();
  // The first upload stays pending until the restart cancels it.
  await phone.page.route(`${server.url}/media`, () => undefined, { times: 1 });
  const uploadRequest = phone.page.waitForRequest(`${server.url}/media`);
  await sendMessage(phone, 'My new cue');
  await uploadRequest;

  await phone.restart();

  await expect.poll(benChat.messages).toMatchObject([{}, { text: 'My new cue', photos: [{}] }]);
});

test('messages missed while offline arrive in order and once', async ({ server, openApp }) => {
  const { ann, benChat } = await createConversation(server);
  const phone = await openApp(ann);
  await openThread(phone);
  await phone.sees('Hello');
  await expect.poll(phone.stored).toMatch(/queryKey\W+messages/);
  await phone.setOffline(true);
  await phone.restart();
  await openThread(phone);
  // More than the 40 messages of one page.
  const missedTexts = Array.from({ length: 45 }, (_, index) => `Rack ${index}`);
  for (const text of missedTexts) await benChat.say(text);
  await phone.sees('Offline', 'Hello');

  await phone.setOffline(false);

  await expect(phone.text('Rack 44')).toBeInViewport();
  await phone.text('Rack 44').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    expect(await phone.text('Hello').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(phone.text(/^Rack \d+$/)).toHaveText(missedTexts.toReversed());
});

test('a message deleted while the phone was offline leaves its stored cache', async ({ server, openApp }) => {
  const { ann, ben, message } = await createConversation(server, 'secret123');
  const phone = await openApp(ann);
  await openThread(phone);
  await expect.poll(phone.stored).toMatch(/queryKey\W+messages/);
  await phone.setOffline(true);
  await phone.restart();
  await phone.sees('Offline');
  await ben.delete(`/messages/${message.id}`);

  await phone.setOffline(false);

  await expect.poll(phone.stored).not.toContain('secret123');
});

test('the socket reconnects past an expired token', async ({ server, openApp }) => {
  const { ann, benChat } = await createConversation(server);
  const phone = await openApp(ann);
  const jwtService = server.app.get(JwtService);
  const expiredToken = jwtService.sign({ ...jwtService.decode(ann.accessToken), exp: 1 });
  let expiredHandshakeCount = 0;
  // Only the socket presents the expired token, so no HTTP call can trigger the refresh.
  await interceptSocket(phone, (clientSocket) => {
    const serverSocket = clientSocket.connectToServer();
    clientSocket.onMessage((frame: string) => {
      if (frame.includes(ann.accessToken)) expiredHandshakeCount += 1;
      serverSocket.send(frame.replace(ann.accessToken, expiredToken));
    });
  });
  await openThread(phone);

  await sendMessage(phone, 'Back again');

  await expect.poll(() => getMessageTexts(benChat)).toEqual(['Hello', 'Back again']);
  expect(expiredHandshakeCount).toBeGreaterThan(0);
});
