import { Settings } from 'luxon';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NEW_YORK, serverForFile } from '../../backend/test/support/index.js';
import { refreshDemo } from '../demo/index.js';
import { DEMO_PASSWORD } from '../demo/logins.js';

const server = serverForFile();

/** A new day adds events, so both starts must see the same date even if the test runs across midnight. */
function freezeLuxonClock() {
  const originalNow = Settings.now;
  const frozenTime = Date.now();
  Settings.now = () => frozenTime;
  onTestFinished(() => {
    Settings.now = originalNow;
  });
}

test('the demo fills every tab with nothing refused, and a second start adds nothing', async () => {
  freezeLuxonClock();
  const warn = vi.spyOn(console, 'warn');
  await refreshDemo(server.env);
  const maya = server.signedIn(
    await server.anonymous.post('/auth/password', {
      email: 'maya@cuetown.test',
      password: DEMO_PASSWORD,
      mode: 'signIn',
    }),
  );
  const sizes = () =>
    Promise.all(
      ['/users/nearby', '/venues', '/events', '/posts', '/listings', '/conversations'].map(
        async (path) => (await maya.all(path, NEW_YORK)).length,
      ),
    );
  expect(await sizes()).toEqual([51, 22, 28, 12, 8, 3]);

  await refreshDemo(server.env);
  expect(await sizes()).toEqual([51, 22, 28, 12, 8, 3]);
  expect(warn.mock.calls).toEqual([]);
});
