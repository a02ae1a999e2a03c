import { expect, newTown, test } from './support/index.js';
import { UNREACHABLE } from './support/lost-response.js';

/** Submits a new business, and leaves its form while the returned `route` is still pending. */
async function leaveFormDuringSave(server, openApp) {
  const phone = await openApp(await server.player({ homePoint: newTown() }));
  await phone.tap('Profile', /^My business/, 'Create a business');
  await phone.fill({ 'Business name': 'Corner Pocket' });
  await phone.field('Category').selectOption('Pool hall');
  const pendingRoute = new Promise((resolve) => phone.page.route(`${server.url}/businesses`, resolve));
  await phone.tap('Create business');
  const route = await pendingRoute;
  await phone.tap('Back');
  await phone.confirm('Leave');
  await phone.sees('No business yet');
  return { phone, route };
}

test('a save that succeeds after its form was left does not navigate', async ({ server, openApp }) => {
  const { phone, route } = await leaveFormDuringSave(server, openApp);
  await route.continue();
  await phone.sees('Corner Pocket');
  await expect(phone.control('Create a business')).toBeVisible();
});

test('a save that fails after its form was left shows the error', async ({ server, openApp }) => {
  const { phone, route } = await leaveFormDuringSave(server, openApp);
  await route.abort();
  await phone.sees(UNREACHABLE);
});

test('Retry loads a full-size photo that failed to load', async ({ server, openApp }) => {
  const player = await server.player({ homePoint: newTown() });
  const { url } = await player.upload();
  await player.post('/posts', { mediaUrls: [url] });
  const phone = await openApp(player);
  await phone.page.route(url, (route) => route.abort());
  await phone.tap('Open photo 1 of 1');
  await phone.sees('This photo did not load');

  await phone.page.unroute(url);
  await phone.tap('Retry');
  await expect(phone.page.getByAltText('Photo 1 of 1')).not.toHaveJSProperty('naturalWidth', 0);
  await phone.lacks('This photo did not load');
});
