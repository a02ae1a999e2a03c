import sharp from 'sharp';
import { expect, newAddress, newTown, plainPhoto, test } from './support/index.js';

test('a player edits their profile, adds a photo and a game offer, views them as others do, and removes the photo', async ({
  server,
  openApp,
}) => {
  const maya = await server.player({ displayName: 'Maya', homeLabel: 'New York' });
  const phone = await openApp(maya);
  await phone.tap('Profile', 'Edit profile');
  await phone.fill({ 'Display name': '🎱'.repeat(41) });
  await phone.tap('Save');
  await phone.sees('Use at most 40 characters');
  await phone.tap('Back');
  await phone.confirm('Keep editing');

  await phone.fill({
    'Display name': 'Maya Reyes',
    Bio: 'New in Brooklyn. Race to 7, loser pays the table.',
    Rating: 'Fargo 585',
  });
  await phone.field('Skill level').selectOption('Advanced');
  await phone.tap('9-ball', 'Sat', 'Sun', 'Add a photo');
  const sideways = await sharp(await plainPhoto(4032, 3024))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await phone.pick('Choose from library', { name: 'me.jpg', mimeType: 'image/jpeg', buffer: sideways });
  await phone.sees('Change photo');
  await phone.checkScreen('edit-profile');
  await phone.tap('Save');
  await phone.sees('Advanced · New York · 0 connections');
  const { photoUrl } = await maya.get('/users/me');
  expect(await sharp(await maya.get(photoUrl)).metadata()).toMatchObject({ width: 1536, height: 2048 });

  await phone.tap('Up for a game, Off', '2 hours');
  await phone.fill({ Note: 'Anyone for 9-ball?' });
  await phone.checkScreen('up-for-game');
  await phone.tap("I'm up for a game");
  await phone.sees(/^until /);
  await phone.checkScreen('my-profile');
  await phone.tap('View as others');
  await phone.sees('Advanced · Fargo 585 · Plays weekends · 1 km away', /Anyone for 9-ball\?/);
  await phone.checkScreen('view-as-others');
  await phone.tap('Open profile photo');
  await phone.checkScreen('photo-viewer');

  await phone.tap('Back', 'Back', 'Edit profile', 'Change photo', 'Remove photo');
  await phone.fill({ 'Display name': '🎱'.repeat(40) });
  await phone.tap('Save');
  await phone.sees('🎱'.repeat(40));
  expect(await maya.status('GET', photoUrl)).toBe(404);
});

test('a player changes a mistyped address by password, changes the password by code, and signs another device out', async ({
  server,
  openApp,
}) => {
  const [typo, email] = [newAddress(), newAddress()];
  const signIn = async (credentials) =>
    server.signedIn(await server.anonymous.post('/auth/password', credentials));
  const maya = await signIn({
    email: typo,
    password: 'first password',
    mode: 'signUp',
    deviceName: 'Pixel 9',
  });
  await maya.put('/users/me', {
    displayName: 'Maya Reyes',
    gameTypes: ['nineBall'],
    skill: 'advanced',
    homePoint: newTown(),
  });
  const phone = await openApp(maya);
  await phone.tap('Profile');
  await phone.sees(new RegExp(`Confirm ${typo}`));
  await phone.checkScreen('unproven-address');

  await phone.tap('Change address');
  await phone.fill({ 'New e-mail address': email, 'Current password': 'a guess' });
  await phone.tap('Send code to new address');
  await phone.sees('This is not your current password');
  await phone.checkScreen('change-email');
  await phone.fill({ 'Current password': 'first password' });
  await phone.tap('Send code to new address');
  await phone.fill({ Code: (await server.mailbox.take(email)).code });
  await phone.checkScreen('confirm-email');
  await phone.tap('Continue', 'Settings');
  await phone.sees(email);
  await phone.checkScreen('settings');

  await phone.tap('Change password', 'E-mail me a code instead');
  await phone.fill({ 'New password': 'second password', Code: (await server.mailbox.take(email)).code });
  await phone.checkScreen('change-password');
  await phone.tap('Save');
  await phone.sees('Password saved');

  const tablet = await openApp(
    await signIn({ email, password: 'second password', mode: 'signIn', deviceName: 'Old tablet' }),
  );
  await tablet.sees('Feed');
  await phone.tap('Signed-in devices');
  await phone.checkScreen('devices');
  await phone.tap('Sign out Old tablet');
  await phone.confirm('Sign out');
  await tablet.sees('Create account');
});

test('two players connect and disconnect; then one mutes requests, and the other blocks and unblocks them', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const [ann, ben] = [
    await server.player({ displayName: 'Ann Archer', homePoint }),
    await server.player({ displayName: 'Ben Baker', homePoint }),
  ];
  const [anns, bens] = [await openApp(ann), await openApp(ben)];
  await anns.tap('Map', 'Players', /^Ben Baker/);
  await anns.checkScreen('player-profile');
  await anns.tap('Connect', 'Withdraw request', 'Connect');
  await anns.sees('Withdraw request');

  await bens.tap('Notices, 1 unread');
  await bens.checkScreen('notices');
  await bens.tap(/^Ann Archer asked to connect/);
  await bens.checkScreen('player-asks');
  await bens.tap('Back', 'Back');
  await expect(bens.control('Notices')).toBeVisible();
  await bens.tap('Profile', 'Connections, 1 request');
  await bens.checkScreen('connections');
  await bens.tap('Accept', 'Connected');
  await bens.sees('Ann Archer');
  await anns.tap('Disconnect');
  await anns.confirm('Disconnect');

  await bens.tap('Back', 'Settings', 'Connection requests');
  await expect.poll(async () => (await ben.get('/users/me')).mutedNotices).toEqual(['connections']);

  await anns.tap('Block');
  await anns.checkScreen('confirm-block');
  await anns.confirm('Block');
  await anns.sees('No players here yet');
  await anns.tap('Profile', 'Settings', 'Blocked users');
  await anns.checkScreen('blocked-users');
  await anns.tap('Unblock');
  await anns.confirm('Unblock');
  await anns.sees('Nobody is blocked');
});
