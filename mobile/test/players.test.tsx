import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ConnectionsScreen } from '../src/screens/Players/ConnectionsScreen';
import { PlayerProfileScreen } from '../src/screens/Players/PlayerProfileScreen';
import { PlayersPane } from '../src/screens/Players/PlayersPane';
import { UpForGameScreen } from '../src/screens/Profile/UpForGameScreen';
import { connectionsService } from '../src/services/connections.service';
import { postsService } from '../src/services/posts.service';
import { usersService } from '../src/services/users.service';
import { browse } from '../src/store/placeStore';
import { createPage, mockFirstResponse, renderScreen } from './support/render-screen';

const PLAYER = {
  id: 'ann',
  displayName: 'Ann Archer',
  skill: 'pro',
  gameTypes: [],
  playDays: [],
  distanceKm: 2,
  upForGame: null,
  connection: 'none',
};
const EXPIRED_OFFER = { until: '2020-01-01T21:00:00Z', note: 'Race to 7?' };

beforeAll(() => browse({ kind: 'home' }));

async function renderProfile(player) {
  mockFirstResponse(usersService, 'player', player);
  mockFirstResponse(postsService, 'list', createPage());
  await renderScreen(PlayerProfileScreen, { id: player.id });
}

test.each([
  ['Accept', 'received', 'accept'],
  ['Decline', 'received', 'decline'],
  ['Withdraw request', 'sent', 'remove'],
])('%s removes the request before the %s list is refetched', async (buttonLabel, list, method) => {
  const request = { id: 'request', status: 'pending', createdAt: new Date().toISOString(), player: PLAYER };
  mockFirstResponse(connectionsService, 'list', createPage(request));
  mockFirstResponse(connectionsService, method, {});
  await renderScreen(ConnectionsScreen, { list });

  fireEvent.press(await screen.findByLabelText(buttonLabel));

  await waitFor(() => expect(screen.queryByText('Ann Archer')).not.toBeOnTheScreen());
});

test("refreshing a player's profile reloads the player", async () => {
  await renderProfile(PLAYER);
  const refreshButton = await screen.findByLabelText('Refresh');
  mockFirstResponse(usersService, 'player', { ...PLAYER, bio: 'New in town' });

  fireEvent.press(refreshButton);

  expect(await screen.findByText('New in town')).toBeOnTheScreen();
});

test("a player's profile omits an expired offer", async () => {
  await renderProfile({ ...PLAYER, upForGame: EXPIRED_OFFER });
  await screen.findByText('No posts yet');

  expect(screen.queryByText(/Race to 7/)).not.toBeOnTheScreen();
});

test('an expired offer cannot be withdrawn', async () => {
  mockFirstResponse(usersService, 'me', { ...PLAYER, discoverable: false, upForGame: EXPIRED_OFFER });
  await renderScreen(UpForGameScreen);
  await screen.findByText(/^You are not discoverable/);

  expect(screen.queryByLabelText('Switch off')).not.toBeOnTheScreen();
});

test('the filters scroll with the list during a name search', async () => {
  mockFirstResponse(usersService, 'me', PLAYER);
  mockFirstResponse(usersService, 'nearby', createPage(PLAYER));
  await renderScreen(PlayersPane);
  await screen.findByText('Ann Archer');

  fireEvent.press(screen.getByLabelText('Search by name'));

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByLabelText('Skill')).toBeOnTheScreen();
});
