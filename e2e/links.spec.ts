import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { addBusinessEvent, hostedEvent } from '../backend/test/support/events.js';
import { expect, newAddress, test } from './support/index.js';
import type { Phone } from './support/phone.js';

async function copySharedLink(phone: Phone): Promise<string> {
  await phone.tap('Share');
  await phone.sees('Link copied');
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('a shared event opens for a new user after a restart, sign-up and set-up', async ({
  server,
  openApp,
}) => {
  const { host, venue } = await hostedEvent(server, 0);
  const event = await addBusinessEvent(host, venue, { entryNote: '$20, race to 5' });
  const link = await copySharedLink(await openApp(host, { path: `/events/${event.id}` }));

  const phone = await openApp(undefined, { path: link, position: venue.point });
  await phone.sees('Thursday 9-ball open', 'Hosted by Corner Pocket');
  await phone.checkScreen('web-event-link');
  await phone.tap('Open Cuetown');
  await expect.poll(phone.stored).toContain(event.id);
  await phone.restart();
  await phone.tap('Create account');
  await phone.fill({ 'E-mail address': newAddress(), Password: 'chalk and a long pot' });
  await phone.tap('Create account');
  await phone.fill({ 'Display name': 'Maya Reyes' });
  await phone.tap('Continue');
  await phone.sees('Step 2 of 6');
  await phone.tap('Continue', '9-ball', 'Continue', 'Advanced', 'Continue');
  await phone.sees('Tap the map to move the pin');
  await phone.tap('Continue', 'Finish');

  await phone.sees('$20, race to 5', 'Join');
});

test('a shared venue opens for a signed-in user, and Back leads to Home', async ({ server, openApp }) => {
  const { host, venue } = await hostedEvent(server, 0);
  const phone = await openApp(host, { path: `/venues/${venue.id}` });

  await phone.page.goto(await copySharedLink(phone));
  await phone.tap('Open Cuetown');

  await phone.sees('Thursday 9-ball open', venue.name);
  await phone.tap('Back');
  await phone.sees('Tonight near you');
});

test('the legal pages and the 404 page have no serious accessibility fault', async ({ server, openApp }) => {
  const browser = await openApp(undefined, { path: `${server.url}/open/venues/` });
  await browser.sees('Page not found');
  await browser.checkScreen('web-not-found');

  await browser.tap('Terms');
  await browser.sees('Who can join');
  await browser.checkScreen('web-terms');

  await browser.tap('Privacy notice');
  await browser.sees('What we store');
  await browser.checkScreen('web-privacy');
});

test('"Add to calendar" exports the start time and a link to the event', async ({ server, openApp }) => {
  const { host, event, path } = await hostedEvent(server, 0);
  const phone = await openApp(host, { path });

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Add to calendar')]);

  const calendarFile = await readFile(await download.path(), 'utf8');
  const expectedStart = DateTime.fromISO(event.startsAt)
    .toUTC()
    .toISO({ format: 'basic', suppressMilliseconds: true });
  expect(calendarFile).toContain(`DTSTART:${expectedStart}`);
  expect(calendarFile).toContain(`${server.url}/open/events/${event.id}`);
});
