import { setTimeout } from 'node:timers/promises';
import { away, expect, newTown, test } from './support/index.js';

/** Scrolls the list under the pointer by `deltaY` at a time. It throws if `locator` does not come into view. */
const scrollUntilVisible = (phone, locator, deltaY: number) =>
  expect(async () => {
    await phone.page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });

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

test('Refresh at the end of a long list reloads its first page on a slow network', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const player = await server.player({ homePoint });
  await server.players(25, { homePoint: away(homePoint, 5000) });
  const phone = await openApp(player);
  await phone.tap('Map', 'Players');
  await phone.text('Sam Player').first().hover();
  await scrollUntilVisible(phone, phone.control('Refresh'), 2000);
  await server.player({ displayName: 'Nina Newcomer', homePoint });
  await phone.page.route(`${server.url}/**`, async (route) => {
    await setTimeout(500);
    await route.continue();
  });

  await phone.tap('Refresh');

  await scrollUntilVisible(phone, phone.text('Nina Newcomer'), -2000);
});
