import { addEventInHours, addPlayerUpForGame, createNoonTown } from '../backend/test/support/tonight.js';
import { addVenue, ALWAYS_OPEN } from '../backend/test/support/venues.js';
import { away, expect, newTown, test } from './support/index.js';

test('the players tile opens the players that it counted, despite earlier filters and a search', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  await addPlayerUpForGame(server, { displayName: 'Dana Okafor', homePoint: town });
  await addPlayerUpForGame(server, {
    displayName: 'Maximiliana 🎱 Featherstonehaugh-Okonkwo',
    homePoint: away(town, 20_000),
  });
  await server.player({ displayName: 'Li Wen', homePoint: town });
  const phone = await openApp(await server.player({ homePoint: town }));
  await phone.tap('Map', 'Players', '5 km', 'Skill', 'Pro', 'Game', 'Snooker', 'Search by name');
  await phone.fill({ 'Search by name': 'Li' });

  await phone.tap('Feed', '2 up for a game');
  await expect(phone.field('Search by name')).toHaveCount(0);
  await phone.sees('Dana Okafor', /^Maximiliana/);
  await phone.lacks('Li Wen');
  await phone.checkScreen('tonight-players');
});

test('the events tile opens the events that it counted, despite earlier filters', async ({
  server,
  openApp,
}) => {
  const town = createNoonTown();
  const host = await server.player();
  const venue = await addVenue(host, away(town, 20_000));
  await addEventInHours(host, venue, 1, 'Lunchtime ladder');
  await addEventInHours(host, venue, 24, 'Doubles night');
  const phone = await openApp(await server.player({ homePoint: town }));
  await phone.tap('Events', 'Distance: 25 km', '5 km', 'Game', 'Snooker', 'Hosting');

  await phone.tap('Feed', '1 event');
  await phone.sees('Lunchtime ladder');
  await phone.lacks('Doubles night');
});

test('the places tile opens the venues that it counted, despite earlier filters and a search', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, town, { name: 'Nine Lives', hours: ALWAYS_OPEN });
  await addVenue(player, away(town, 20_000), { name: 'Far Hall', hours: ALWAYS_OPEN });
  await addVenue(player, town, { name: 'Long Rest' });
  const phone = await openApp(player);
  await phone.tap('Map', 'Type', 'Club', 'Show as a list', 'Distance: 25 km', '5 km');
  await phone.fill({ 'Search by name': 'Long' });

  await phone.tap('Feed', '2 places open');
  await expect(phone.field('Search by name')).toHaveValue('');
  await phone.sees('Nine Lives', 'Far Hall');
  await phone.lacks('Long Rest');
});

test('the counts are refetched on returning to Feed', async ({ server, openApp }) => {
  const town = newTown();
  const phone = await openApp(await server.player({ homePoint: town }));
  await phone.tap('0 up for a game');
  await phone.sees('Nobody nearby is up for a game');
  await addPlayerUpForGame(server, { homePoint: town });

  await phone.tap('Feed');
  await expect(phone.control('1 up for a game')).toBeVisible();
  await phone.checkScreen('tonight');
});

test('a player who finds nobody up for a game can offer one', async ({ server, openApp }) => {
  const player = await server.player({ homePoint: newTown() });
  const phone = await openApp(player);
  await phone.tap('0 up for a game', "I'm up for a game");
  await phone.fill({ Note: 'Race to 7?' });
  await phone.tap("I'm up for a game");

  await phone.sees(/^You are up for a game until /, 'Invite a player');
  expect(await player.get('/users/me')).toMatchObject({ upForGame: { note: 'Race to 7?' } });
});
