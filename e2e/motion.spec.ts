import { expect, newTown, test } from './support/index.js';

const CASES = [
  { reducedMotion: 'no-preference', expectedTransform: /^matrix\(0\.98,/, expectedAnimationCount: 1 },
  { reducedMotion: 'reduce', expectedTransform: 'none', expectedAnimationCount: 0 },
] as const;

for (const { reducedMotion, expectedTransform, expectedAnimationCount } of CASES) {
  test.describe(`prefers-reduced-motion: ${reducedMotion}`, () => {
    test('a pressed control is scaled down unless motion is reduced', async ({ server, openApp }) => {
      const phone = await openApp(await server.player({ homePoint: newTown() }), { reducedMotion });
      await phone.tap('Profile');
      const button = phone.control('Settings');

      await button.hover();
      await phone.page.mouse.down();

      await expect(button).toHaveCSS('opacity', '0.8');
      await expect(button).toHaveCSS('transform', expectedTransform);
      await phone.page.mouse.up();
    });

    test('a loading skeleton is animated unless motion is reduced', async ({ server, openApp }) => {
      const phone = await openApp(await server.player({ homePoint: newTown() }), { reducedMotion });
      // A handler that never responds keeps the list loading.
      await phone.page.route(`${server.url}/blocks*`, () => {});

      await phone.tap('Profile', 'Settings', 'Blocked users');

      const skeleton = phone.page.getByRole('progressbar', { name: 'Loading', exact: true });
      const getAnimationCount = () => skeleton.evaluate((element) => element.getAnimations().length);
      await expect.poll(getAnimationCount).toBe(expectedAnimationCount);
    });
  });
}
