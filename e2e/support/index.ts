import { test as base, expect } from '@playwright/test';
import type { Client } from '../../backend/test/support/client.js';
import { TestServer } from '../../backend/test/support/test-server.js';
import { PagePool } from './page-pool.js';
import { Phone } from './phone.js';
import { recordProblems } from './problems.js';
import { serveWebBuild } from './web-build.js';

export { plainPhoto } from '../../backend/test/support/client.js';
export { away, NEW_YORK, newTown } from '../../backend/test/support/places.js';
export { newAddress } from '../../backend/test/support/test-server.js';
export { expect };

const PERMISSIONS = ['local-network-access', 'clipboard-read', 'clipboard-write'];

interface PhoneOptions {
  /** Grants location permission. Without it, permission is denied. */
  position?: { lat: number; lon: number };
  timezoneId?: string;
  /** The device's time at launch. Its clock runs on from there. */
  systemTime?: string | Date;
  path?: string;
  reducedMotion?: 'reduce' | 'no-preference';
}

/** What a device holds once this player has signed in on it. */
async function savedSignIn(client: Client, browsesHome: boolean) {
  const { status, body } = await client.call('GET', '/users/me');
  const { accessToken, refreshToken, id: userId } = client;
  return Object.entries({
    'cuetown.session': {
      accessToken,
      refreshToken,
      userId,
      readOnly: !!body.readOnly,
      hasProfile: status === 200,
    },
    'cuetown.place': { state: { place: { kind: browsesHome ? 'home' : 'position' } }, version: 0 },
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export const test = base.extend<
  { openApp: (as?: Client, options?: PhoneOptions) => Promise<Phone> },
  { server: TestServer; pagePool: PagePool }
>({
  server: [
    async ({}, use) => {
      const site = await serveWebBuild();
      const server = await new TestServer().start(undefined, {
        APP_URL: `${site.url}/`,
        CORS_ORIGINS: site.url,
      });
      await use(server);
      await server.stop();
      site.close();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, server }, use) => use(new PagePool(browser, server.env.CORS_ORIGINS, server.url)),
    { scope: 'worker' },
  ],

  /** Opens a fresh install, signed in if a player is given. A crash, a warning or a call to another host fails the test. */
  async openApp({ pagePool }, use) {
    const phones: Phone[] = [];
    const problems: string[] = [];
    const unsubscribeCallbacks: (() => void)[] = [];
    await use(async (client, options = {}) => {
      const {
        position,
        timezoneId = 'America/New_York',
        systemTime,
        path = '/',
        reducedMotion = 'reduce',
      } = options;
      const page = await pagePool.acquirePage({ timezoneId, hasFakeClock: !!systemTime });
      const phone = new Phone(page);
      phones.push(phone);

      const context = page.context();
      unsubscribeCallbacks.push(recordProblems(context, problems));
      await page.emulateMedia({ reducedMotion });
      await context.grantPermissions(position ? [...PERMISSIONS, 'geolocation'] : PERMISSIONS);
      if (position) await context.setGeolocation({ latitude: position.lat, longitude: position.lon });
      if (systemTime) await context.clock.setSystemTime(systemTime);
      if (client) {
        const items = await savedSignIn(client, !position);
        await page.evaluate(
          (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
          items,
        );
      }
      await page.goto(path);
      return phone;
    });

    // Unloading a page aborts its pending requests, which is not a problem of the test.
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    for (const [index, { page, isPageReusable }] of phones.entries()) {
      if (test.info().errors.length > 0)
        await page.screenshot({ path: test.info().outputPath(`phone-${index}.png`) });
      await (isPageReusable ? pagePool.releasePage(page) : page.context().close());
    }
    expect(problems).toEqual([]);
  },
});
