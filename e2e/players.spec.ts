import { away, newTown, test } from './support/index.js';

test('players are filtered by game, skill, name and being up for a game, and the filters are remembered', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  const dana = await server.player({
    displayName: 'Dana Okafor',
    skill: 'advanced',
    rating: 'Fargo 585',
    gameTypes: ['nineBall', 'eightBall'],
    homePoint: away(town, 600),
  });
  await dana.put('/users/me/up-for-game', { until: new Date(Date.now() + 7_200_000), note: 'Race to 7?' });
  await server.player({
    displayName: 'Li Wen',
    gameTypes: ['snooker'],
    playDays: ['tue', 'thu'],
    homePoint: away(town, 1800),
  });
  await server.player({
    displayName: 'Tomás Silva',
    skill: 'pro',
    gameTypes: ['carambola', 'tournament'],
    homePoint: away(town, 8000),
  });
  const phone = await openApp(await server.player({ homePoint: town }));

  await phone.tap('Map', 'Players');
  await phone.sees('Dana Okafor', 'Li Wen', 'Tomás Silva', /Up for a game until .* Race to 7\?/);
  await phone.checkScreen('players');

  await phone.tap('Search by name');
  await phone.fill({ 'Search by name': 'TOMAS ' });
  await phone.lacks('Li Wen');
  await phone.sees('Tomás Silva');
  await phone.tap('Close search', 'Up for a game');
  await phone.sees('Dana Okafor');
  await phone.lacks('Tomás Silva');

  await phone.tap('Up for a game', '5 km', 'Skill', 'Pro', 'Game', 'Carambola');
  await phone.sees('No players match');
  await phone.checkScreen('players-empty');
  await phone.tap('Search within 10 km');
  await phone.restart();
  await phone.tap('Map');
  await phone.sees('Tomás Silva');
  await phone.lacks('Dana Okafor');
});

test('a cached list outlives a move and an offline restart, and the app comes back by itself', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  await server.player({ displayName: 'Li Wen', homePoint: town });
  const phone = await openApp(await server.player(), { position: town });
  await phone.tap('Map', 'Players');
  await test.expect.poll(phone.stored).toContain('Li Wen');

  const moved = away(town, 100);
  await phone.page.context().setGeolocation({ latitude: moved.lat, longitude: moved.lon });
  await phone.setOffline(true);
  await phone.restart();
  await phone.tap('Map');
  await phone.sees('Offline', 'Li Wen');
  await phone.checkScreen('players-offline');

  await server.player({ displayName: 'Priya Nair', homePoint: town });
  await phone.setOffline(false);
  await phone.sees('Priya Nair');
  await phone.lacks('Offline');
});
