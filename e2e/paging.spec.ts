import { expect, newTown, test } from './support/index.js';

test('a list in a hidden tab requests no further pages', async ({ server, openApp }) => {
  const [viewer] = await server.players(25, { homePoint: newTown() });
  const phone = await openApp(viewer);
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));

  await phone.tap('Map', 'Players');
  await phone.sees('Sam Player');
  await phone.tap('Market');
  await phone.sees('Nothing for sale nearby');
  await phone.tap('Chats');
  await phone.sees('No chats yet');

  expect(requestUrls.filter((url) => url.includes('cursor='))).toEqual([]);
});
