import { addEvent } from '../backend/test/support/events.js';
import { addTeam } from '../backend/test/support/teams.js';
import { addVenue } from '../backend/test/support/venues.js';
import { expect, newTown, test } from './support/index.js';

async function openTeam(openApp, player, team) {
  const phone = await openApp(player);
  await phone.tap('Profile', /^My teams/, new RegExp(`^${team.name}`));
  return phone;
}

test('acceptance check 7: a captain who taps Leave team is asked to transfer captaincy first', async ({
  server,
  openApp,
}) => {
  const captain = await server.player({ displayName: 'Maya Reyes' });
  const member = await server.player({ displayName: 'Dana Okafor' });
  const team = await addTeam(captain, [member]);
  const phone = await openTeam(openApp, captain, team);

  await phone.tap('Leave team');
  await phone.sees('Transfer captaincy first');
  expect(await member.get(team.path)).toMatchObject({ captainId: captain.id, memberCount: 2 });

  await phone.tap('Choose a new captain');
  await phone.confirm('Dana Okafor');
  await phone.confirm('Make captain');
  await expect(phone.control('Dana Okafor · Captain')).toBeVisible();
  await phone.tap('Leave team');
  await phone.confirm('Leave team');
  await phone.sees('Request to join', 'Members · 1 of 30');
});

test('a player creates a team with a home venue', async ({ server, openApp }) => {
  const homePoint = newTown();
  const player = await server.player({ homePoint });
  await addVenue(player, homePoint, { name: 'The Rail Bar', address: '88 Franklin St' });
  const phone = await openApp(player);

  await phone.tap('Profile', /^My teams/);
  await phone.sees('No teams yet');
  await phone.checkScreen('my-teams');
  await phone.tap('Create a team', 'League', /^Home venue/, /^The Rail Bar/);
  await phone.fill({ 'Team name': 'Franklin Street Five', Description: 'Tuesday league nights.' });
  await phone.tap('Create team');
  await phone.sees(
    'Members · 1 of 30',
    'Franklin Street Five',
    'Tuesday league nights.',
    'League',
    'The Rail Bar',
  );
});

test('a team can be renamed only to an unused name', async ({ server, openApp }) => {
  const [captain, otherCaptain] = await server.players(2);
  const otherTeam = await addTeam(otherCaptain);
  const phone = await openTeam(openApp, captain, await addTeam(captain));

  await phone.tap('More', 'Edit');
  await phone.fill({ 'Team name': otherTeam.name.toUpperCase() });
  await phone.tap('Save');
  await phone.sees('Another team already has this name');
  await phone.checkScreen('team-form');

  await phone.fill({ 'Team name': 'Renamed Rovers' });
  await phone.tap('Save');
  await phone.sees('Renamed Rovers', 'Members · 1 of 30');
});

test('a player finds a team by name, requests to join, and can withdraw', async ({ server, openApp }) => {
  const [captain, player] = await server.players(2);
  const name = '🎱 The Honourable Café Company of Cushion Botherers';
  await addTeam(captain, [], { name, gameTypes: ['eightBall', 'league'] });
  const phone = await openApp(player);

  await phone.tap('Map', 'Teams');
  await phone.fill({ 'Search teams': 'CAFE ' });
  await phone.tap(/Cushion Botherers/, 'Request to join');
  await phone.sees('You asked to join. The captain has not answered yet.');
  await phone.tap('Back');
  await phone.sees('Request sent');
  await phone.checkScreen('teams-search');

  await phone.tap(/Cushion Botherers/, 'Withdraw request');
  await phone.sees('Request to join');
});

test('a captain approves one request and declines another', async ({ server, openApp }) => {
  const captain = await server.player({ displayName: 'Maya Reyes' });
  const team = await addTeam(captain);
  for (const displayName of ['Tomás Silva', 'Maximiliana Featherstonehaugh 🎱']) {
    const applicant = await server.player({ displayName });
    await applicant.post(`${team.path}/requests`);
  }
  const phone = await openTeam(openApp, captain, team);
  await phone.sees('Requests to join');
  await phone.checkScreen('team-detail');

  await phone.tap('Approve Tomás Silva');
  await phone.sees('Members · 2 of 30');
  await phone.tap(/^Decline Maximiliana/);
  await phone.lacks('Requests to join', /^Maximiliana/);
});

test('a captain invites a nearby player, and can withdraw', async ({ server, openApp }) => {
  const homePoint = newTown();
  const captain = await server.player({ homePoint });
  const invitee = await server.player({ displayName: 'Tomás Silva', homePoint });
  const phone = await openTeam(openApp, captain, await addTeam(captain));

  await phone.tap('Invite players');
  await phone.fill({ 'Search nearby players': 'tomas' });
  await phone.tap('Invite Tomás Silva');
  await phone.sees('Invited');
  await phone.checkScreen('team-invite');

  await phone.tap('Back', 'Withdraw the invitation to Tomás Silva');
  await phone.lacks('Tomás Silva');
  expect(await invitee.all('/teams/mine')).toEqual([]);
});

test('an invited player accepts from the notice', async ({ server, openApp }) => {
  const [captain, invitee] = await server.players(2);
  const team = await addTeam(captain);
  await captain.post(`${team.path}/invitations`, { userId: invitee.id });
  const phone = await openApp(invitee);

  await phone.tap(/^Notices/, /invited you to/, 'Accept');
  await phone.sees('Members · 2 of 30', 'Leave team');
});

test("an accepted invitation appears on the captain's open team", async ({ server, openApp }) => {
  const [captain, invitee] = await server.players(2);
  const team = await addTeam(captain);
  await captain.post(`${team.path}/invitations`, { userId: invitee.id });
  const phone = await openTeam(openApp, captain, team);
  await phone.sees('Invited');

  await invitee.post(`${team.path}/invitations/accept`);

  await phone.sees('Members · 2 of 30');
  await phone.lacks('Invited');
});

test('a captain removes a member', async ({ server, openApp }) => {
  const captain = await server.player();
  const member = await server.player({ displayName: 'Tomás Silva' });
  const phone = await openTeam(openApp, captain, await addTeam(captain, [member]));

  await phone.tap('Manage Tomás Silva', 'Remove from team');
  await phone.sees('Remove Tomás Silva?');
  await phone.confirm('Remove from team');
  await phone.sees('Members · 1 of 30');
  await phone.lacks('Tomás Silva');
});

test('a captain links an event, and can unlink it', async ({ server, openApp }) => {
  const homePoint = newTown();
  const [captain, organiser] = await server.players(2, { homePoint });
  const event = await addEvent(organiser, await addVenue(organiser, homePoint));
  const phone = await openTeam(openApp, captain, await addTeam(captain));

  await phone.tap('Link an event');
  await phone.sees(event.title);
  await phone.checkScreen('team-link-event');
  await phone.tap(new RegExp(`^${event.title}`));
  await phone.sees('Linked events', event.title);

  await phone.tap('Unlink this event');
  await phone.sees('No upcoming events');
});

test('a captain deletes a team', async ({ server, openApp }) => {
  const [captain, member] = await server.players(2);
  const phone = await openTeam(openApp, captain, await addTeam(captain, [member]));

  await phone.tap('More', 'Delete');
  await phone.sees(/for all 2 members/);
  await phone.confirm('Delete');
  await phone.sees('Team deleted', 'No teams yet');
  expect(await member.all('/teams/mine')).toEqual([]);
});
