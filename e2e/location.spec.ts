import { away, expect, NEW_YORK, newAddress, newTown, plainPhoto, test } from './support/index.js';
import type { Phone } from './support/phone.js';

const LODZ = { lat: 51.7706, lon: 19.4739 };
const MUNICH = { lat: 48.1374, lon: 11.5755 };
const DENVER = { lat: 39.7392, lon: -104.9847 };
const OSLO = { lat: 59.9127, lon: 10.7461 };

const browsing = (place: string) => `Browsing ${place}. Change place`;
const homeMap = (phone: Phone) => phone.page.getByRole('application', { name: 'Map of your home area' });

test('acceptance check 1: set-up with location denied and a city chosen measures from that city', async ({
  server,
  openApp,
}) => {
  await server.player({ displayName: 'Kasia Nowak', homePoint: away(LODZ, 7000) });
  const phone = await openApp();
  await phone.tap('Create account');
  await phone.fill({ 'E-mail address': newAddress(), Password: 'chalk and a long pot' });
  await phone.tap('Create account');

  await phone.fill({ 'Display name': 'M' });
  await phone.tap('Continue');
  await expect(phone.page.getByRole('alert')).toContainText('2');
  await phone.fill({ 'Display name': 'Maya Reyes' });
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.checkScreen('set-up-name');
  await phone.tap('Continue');
  await phone.sees('Put a face to the name');
  await phone.tap('Continue');
  await phone.sees('What do you play?');
  await phone.tap('Continue');
  await phone.sees('Choose at least one game');
  await phone.tap('9-ball', 'Snooker');
  await phone.lacks('Choose at least one game');
  await phone.checkScreen('set-up-games');
  await phone.tap('Continue', 'Advanced');
  await phone.checkScreen('set-up-skill');
  await phone.tap('Continue');

  await phone.sees(/^Location is off/);
  await phone.checkScreen('set-up-denied');
  await phone.tap('Continue');
  await phone.sees('Choose a place');
  await homeMap(phone).click();
  await phone.sees('New York');
  await phone.checkScreen('set-up-home');
  await phone.fill({ 'Search for a city': 'lodz' });
  await phone.tap(/^Łódź, .*Poland/, 'Continue');
  await expect(phone.control('Discoverable')).not.toBeChecked();
  await phone.checkScreen('set-up-discoverable');
  await phone.tap('Finish', 'Map', 'Players');

  await expect(phone.control(browsing('Łódź'))).toBeVisible();
  await phone.sees('Kasia Nowak', '7 km');
});

test('acceptance check 2: a player 3 km away is listed until they turn Discoverable off', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  const ben = await server.player({ displayName: 'Ben Ortiz', homePoint: away(town, 3000, 70) });
  const phone = await openApp(await server.player({ homePoint: town }), { position: town });
  await phone.tap('Map', 'Players', '5 km');
  await phone.sees('Ben Ortiz', '3 km');

  const bensPhone = await openApp(ben);
  await bensPhone.tap('Profile', 'Discoverable');
  await expect.poll(() => ben.get('/users/me')).toMatchObject({ discoverable: false });

  await phone.tap('Refresh');
  await phone.lacks('Ben Ortiz');
});

test('set-up takes a photo and the position, and loses no answer to going back, a restart or a failed save', async ({
  server,
  openApp,
}) => {
  const position = away(DENVER, 1500);
  const account = await server.account();
  const phone = await openApp(account, { position });
  await phone.fill({ 'Display name': 'Zoë 🎱 Park' });
  await phone.tap('Back');
  await phone.sees('Sign out?');
  await phone.restart();

  await phone.tap('Continue', 'Add a photo');
  await phone.pick('Choose from library', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainPhoto(),
  });
  await phone.sees('Change photo');
  await phone.checkScreen('set-up-photo');
  await phone.tap('Continue', 'Carambola', 'Continue', 'Pro', 'Back');
  await expect(phone.control('Carambola')).toBeChecked();
  await phone.tap('Continue');
  await expect(phone.control('Pro')).toBeChecked();
  await phone.tap('Continue');
  await phone.sees('Denver');

  const refusal = { statusCode: 503, code: 'unavailable', message: 'Cuetown is busy' };
  await phone.page.route('**/users/me', (route) => route.fulfill({ status: 503, json: refusal }), {
    times: 1,
  });
  await phone.tap('Continue', 'Discoverable', 'Finish');
  await phone.sees(refusal.message);
  await phone.tap('Finish');

  await expect(phone.control(browsing('My position'))).toBeVisible();
  expect(await account.get('/users/me')).toMatchObject({
    displayName: 'Zoë 🎱 Park',
    photoUrl: expect.stringContaining('/media/'),
    gameTypes: ['carambola'],
    skill: 'pro',
    homePoint: { lat: expect.closeTo(position.lat, 5), lon: expect.closeTo(position.lon, 5) },
    homeLabel: 'Denver',
    discoverable: true,
  });
});

test('when the position request never answers, lists start from home and say so, until a fix comes', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  await server.player({ displayName: 'Li Wen', homePoint: away(town, 2000) });
  const phone = await openApp(await server.player({ homePoint: town }), { position: away(town, 11_000) });
  await phone.getSingleUsePage().addInitScript(() => {
    const answer = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...request) => (window.giveFix = () => answer(...request));
  });
  await phone.restart();

  await phone.tap('Map', 'Players');
  await phone.sees('Home area · no position', 'Li Wen', '2 km');

  await phone.page.evaluate(() => window.giveFix());
  await phone.sees('My position', '9 km');
});

test('the place in the header switches between home and any city, and recent cities are remembered', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  await server.player({ displayName: 'Home Neighbour', homePoint: town });
  await server.player({ displayName: 'Jörg Huber', homePoint: MUNICH });
  const phone = await openApp(await server.player({ homePoint: town, homeLabel: 'Chalkville' }));

  await phone.tap('Map', 'Players', browsing('Chalkville'));
  await phone.fill({ 'Search for a city': 'qqqq' });
  await phone.sees('No city by that name');
  await phone.fill({ 'Search for a city': 'MUN' });
  await phone.sees('Munich', /GeoNames/);
  await phone.checkScreen('city-search');
  await phone.tap(/^Munich, /);
  await phone.sees('Jörg Huber');
  await phone.lacks('Home Neighbour');

  await phone.restart();
  await phone.tap('Map', browsing('Munich'), 'My position');
  await phone.sees(/^Location is off/);
  await expect(phone.control('Munich')).toBeChecked();
  await phone.checkScreen('choose-place');
  await phone.tap('My home area');
  await phone.sees('Home Neighbour');
  await phone.tap(browsing('Chalkville'), 'Munich');
  await phone.sees('Jörg Huber');
});

test('the home area moves to a city and then to a pin, and distances follow', async ({ server, openApp }) => {
  await server.player({ displayName: 'Ingrid Dahl', homePoint: OSLO });
  const me = await server.player({ homePoint: NEW_YORK, homeLabel: 'New York' });
  const phone = await openApp(me);
  await phone.tap('Map', 'Players', 'Profile', 'Edit profile', 'Home area, New York');
  await phone.sees(/^Others never see this pin/);
  await phone.checkScreen('home-area');

  await phone.fill({ 'Search for a city': 'oslo, norway' });
  await phone.tap(/^Oslo, /, 'Back', 'Keep editing');
  // The map is 30 km wide, so this is 3 km east of its centre.
  const { width, height } = await homeMap(phone).boundingBox();
  await homeMap(phone).click({ position: { x: width * 0.6, y: height / 2 } });
  await phone.tap('Save');
  await phone.sees('Home area saved');

  const pinned = away(OSLO, 3000, 90);
  expect(await me.get('/users/me')).toMatchObject({
    homePoint: { lat: expect.closeTo(pinned.lat, 2), lon: expect.closeTo(pinned.lon, 2) },
    homeLabel: 'Oslo',
  });
  await phone.tap('Back', 'Back');
  await phone.sees('Oslo', 'Ingrid Dahl', '3 km');
});

test('set-up is skipped once another device has completed it', async ({ server, openApp }) => {
  const account = await server.account();
  const phone = await openApp(account);
  await phone.sees('Step 1 of 6');
  const otherDevice = await server.secondDevice(account);
  await otherDevice.put('/users/me', {
    displayName: 'Maya Reyes',
    gameTypes: ['snooker'],
    skill: 'pro',
    homePoint: newTown(),
  });

  await phone.restart();

  await expect(phone.control('Write a post')).toBeVisible();
});
