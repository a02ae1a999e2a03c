import { test as base, expect } from '@playwright/test';
import type { Client } from '../../backend/test/support/client.js';
import { TestServer } from '../../backend/test/support/test-server.js';
import { Phone, USUAL_SIZE } from './phone.js';
import { serveWebBuild } from './web-build.js';

export { plainPhoto } from '../../backend/test/support/client.js';
export { away, NEW_YORK, newTown } from '../../backend/test/support/places.js';
export { newAddress } from '../../backend/test/support/test-server.js';
export { expect };

/** Chromium's own log lines for a failed request. */
const BROWSER_NOISE = /^(Failed to load resource|WebSocket connection)/;

interface PhoneOptions {
  /** Grants location permission. Without it, permission is denied. */
  position?: { lat: number; lon: number };
  timezoneId?: string;
  path?: string;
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
  { server: TestServer }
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

  /** Opens a fresh install, signed in if a player is given. A crash, a warning or a call to another host fails the test. */
  async openApp({ browser, server }, use) {
    const origin = server.env.CORS_ORIGINS;
    const contexts = [];
    const problems = [];
    await use(async (as, { position, timezoneId = 'America/New_York', path = '/' } = {}) => {
      const context = await browser.newContext({
        baseURL: origin,
        viewport: USUAL_SIZE,
        locale: 'en-US',
        timezoneId,
        permissions: [
          'local-network-access',
          'clipboard-read',
          'clipboard-write',
          ...(position ? ['geolocation'] : []),
        ],
        geolocation: position && { latitude: position.lat, longitude: position.lon },
        storageState: as && {
          cookies: [],
          origins: [{ origin, localStorage: await savedSignIn(as, !position) }],
        },
      });
      contexts.push(context);
      await context.addInitScript(`globalThis.CUETOWN_API_URL = '${server.url}'`);
      context.on('weberror', (crash) => problems.push(crash.error().stack));
      context.on(
        'request',
        (request) => /^http(?!:\/\/127\.0\.0\.1:)/.test(request.url()) && problems.push(request.url()),
      );
      context.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !BROWSER_NOISE.test(line.text()))
          problems.push(line.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return new Phone(page);
    });
    for (const [index, context] of contexts.entries()) {
      if (test.info().errors.length > 0)
        await context.pages()[0]?.screenshot({ path: test.info().outputPath(`phone-${index}.png`) });
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(problems).toEqual([]);
  },
});
