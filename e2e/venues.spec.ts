import { writeFile } from 'node:fs/promises';
import { Settings } from '../backend/dist/config/settings.js';
import { SuggestionsService } from '../backend/dist/venues/suggestions.service.js';
import { addVenue, ALWAYS_OPEN } from '../backend/test/support/venues.js';
import { away, expect, newTown, test } from './support/index.js';
import type { Phone } from './support/phone.js';

const placePin = (phone: Phone) =>
  phone.page.getByRole('application', { name: 'Map for placing the pin' }).click();

async function createVenue(server) {
  const town = newTown();
  const author = await server.player({ displayName: 'Dana Okafor', homePoint: town });
  const visitor = await server.player({ displayName: 'Li Wen', homePoint: town });
  const { id } = await addVenue(author, away(town, 800), {
    name: 'Rack Room',
    address: '118 Chalk Street',
    tables: { pool9: 6, snooker: 2 },
    rateNote: '$14 an hour',
    hours: ALWAYS_OPEN,
  });
  return { author, visitor, id, path: `/venues/${id}` };
}

/** Replaces the running server's OpenStreetMap extract with `places`. */
async function loadExtract(server, places) {
  const extractPath = test.info().outputPath('places.json');
  await writeFile(extractPath, JSON.stringify(places));
  server.app.get(Settings).PLACES_FILE = extractPath;
  await server.app.get(SuggestionsService).onModuleInit();
}

test('acceptance check 10: a venue named like one 20 m away is refused, with a link to that one', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  await addVenue(await server.player(), away(town, 20), { name: 'Café Carom', address: '3 Rail Road' });
  const player = await server.player({ homePoint: town });
  const phone = await openApp(player, { position: town });

  await phone.tap('Map', 'Add a place', 'Add venue');
  await phone.fill({ Name: 'cafe  carom' });
  await phone.tap('Club', 'I am there now');
  await phone.sees('Tap the map to move the pin');
  await phone.tap('Add venue');
  await phone.sees('Café Carom is already on the map, within 50 m of this spot');
  await phone.tap('Open the existing venue');
  await phone.sees('Café Carom', '3 Rail Road');
  expect(await player.all('/venues')).toHaveLength(1);
});

test('a venue is added with a pin, tables and opening hours', async ({ server, openApp }) => {
  const phone = await openApp(await server.player({ homePoint: newTown() }));
  await phone.tap('Map', 'Add the first');
  await phone.fill({ Name: 'Rack Room', Snooker: '2', '9 ft pool': '6' });
  await placePin(phone);
  await phone.tap('Hall', 'Add opening hours', 'Add venue');
  await phone.sees(/^Hall · 8 tables/, /^12:00.PM – 12:00.AM/);

  await phone.tap('Back');
  await expect(phone.control('Rack Room · Hall')).toBeVisible();
});

test('the venue form shows each validation error until its field is corrected', async ({
  server,
  openApp,
}) => {
  const phone = await openApp(await server.player({ homePoint: newTown() }));
  await phone.tap('Map', 'Add the first');
  await phone.fill({ Snooker: 'two' });
  await phone.tap('Add opening hours', 'Sun', 'Add hours for other days', 'Sat', 'Add venue');
  await phone.sees(
    'Enter its name',
    'Choose one',
    'Place the pin on the map',
    /^Enter a whole number/,
    /^Sat has two sets/,
  );
  await phone.checkScreen('venue-form');

  await phone.tap('Sat');
  await phone.lacks(/^Sat has two sets/);
});

test('the venue form scrolls to an error in the opening hours', async ({ server, openApp }) => {
  const { author, path } = await createVenue(server);
  const phone = await openApp(author, { path });
  await phone.tap('Edit venue', 'Add hours for other days', 'Club');

  await phone.tap('Save');

  await expect(phone.text(/^Choose the days/)).toBeInViewport();
});

test('the author edits a venue', async ({ server, openApp }) => {
  const { author, path } = await createVenue(server);
  const phone = await openApp(author, { path });
  const name = 'The Rack Room 🎱 Billiards, Grill and Three-Cushion Society';

  await phone.tap('Edit venue');
  await phone.fill({ Name: name, Snooker: '' });
  await phone.checkScreen('venue-edit');
  await phone.tap('Mon', 'Save');
  await phone.sees(name, /^Hall · 6 tables/, 'Closed', '$14 an hour', '118 Chalk Street');
  await phone.checkScreen('venue');
});

test('deleting a venue removes its pin and its card', async ({ server, openApp }) => {
  const { author } = await createVenue(server);
  const phone = await openApp(author);

  await phone.tap('Map', 'Rack Room · Hall', /^Rack Room · 800 m/, 'Delete venue');
  await phone.confirm('Delete');
  await phone.sees('No places in this area yet');
  await phone.lacks('Rack Room');
  await expect.poll(() => author.all('/venues')).toEqual([]);
});

test('"I play here" adds the player to the regulars', async ({ server, openApp }) => {
  const { author, visitor, path } = await createVenue(server);
  await author.put(`${path}/regulars/me`);
  const phone = await openApp(visitor, { path });
  await phone.sees('1 regular', 'Dana Okafor');

  await phone.tap('I play here');
  await phone.sees('2 regulars', 'Li Wen');
});

test('a visitor confirms the details', async ({ server, openApp }) => {
  const { visitor, path } = await createVenue(server);
  const phone = await openApp(visitor, { path });

  await phone.tap('Confirm the details, Details not confirmed yet');
  await phone.sees('Details confirmed · Just now');
});

test('a visitor reports a closure instead of editing', async ({ server, openApp }) => {
  const { visitor, id, path } = await createVenue(server);
  const phone = await openApp(visitor, { path });
  await phone.sees('Rack Room');
  await phone.lacks('Edit venue', 'Delete venue');

  await phone.tap('Report wrong details or a closure', /^Closed down/, 'Send report');
  await phone.sees('Report sent');
  expect(await server.sql('SELECT reason FROM reports WHERE target_id = $1', [id])).toEqual([
    { reason: 'closedDown' },
  ]);
});

test('a suggestion prefills Add venue and is then no longer suggested', async ({ server, openApp }) => {
  const town = newTown();
  await loadExtract(server, [{ osmId: 'way/7', name: 'Salón Tres Bandas', ...away(town, 1200) }]);
  const phone = await openApp(await server.player({ homePoint: town }));

  await phone.tap('Map', 'Add a place', 'Suggest from map');
  await phone.sees('Salón Tres Bandas', '© OpenStreetMap contributors');
  await phone.checkScreen('venue-suggestions');
  await phone.tap('Salón Tres Bandas, 1.2 km');
  await expect(phone.field('Name')).toHaveValue('Salón Tres Bandas');
  await phone.fill({ Name: 'Tres Bandas' });
  await phone.tap('Club', 'Add venue');
  await phone.sees('Club · 1.2 km');
  await phone.tap('Back');
  await phone.sees('Nothing to suggest');
});

test('the venue field selects a venue found by name', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, town, { name: 'Łódź Club' });
  const { id } = await addVenue(player, town, { name: 'Back Room' });
  const phone = await openApp(player, { path: `/venues/${id}` });

  await phone.tap('Host an event here', 'Venue: Back Room');
  await phone.sees('Łódź Club');
  await phone.checkScreen('choose-venue');
  await phone.fill({ 'Search by name': 'lodz' });
  await phone.lacks('Back Room');
  await phone.tap(/^Łódź Club/);
  await expect(phone.control('Venue: Łódź Club')).toBeVisible();
});

test('the venue field selects a venue that is added from it', async ({ server, openApp }) => {
  const { visitor, path } = await createVenue(server);
  const phone = await openApp(visitor, { path });

  await phone.tap('Host an event here', 'Venue: Rack Room', 'Add venue');
  await phone.fill({ Name: 'Back Room' });
  await placePin(phone);
  await phone.tap('Bar', 'Add venue');
  await expect(phone.control('Venue: Back Room')).toBeVisible();
});
