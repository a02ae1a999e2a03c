import '@testing-library/react-native/dont-cleanup-after-each';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { detailScreens } from '../src/navigation/stacks';
import { commonScreens, signedOutScreens } from '../src/navigation/stacks/authScreens';
import { api } from '../src/services/api';
import { closeApp, launchApp, openRoute, setUpProductionApp } from './support/production-app';

setUpProductionApp();

const fetchItem = async (path, name) =>
  (await api.get(path, { limit: 50 })).items.find((item) => JSON.stringify(item).includes(`"${name}"`));

const withId =
  (path, name, paramName = 'id') =>
  async () => ({ [paramName]: (await fetchItem(path, name)).id });

const fetchProfileParams = async () => ({ me: await api.get('/users/me') });
const fetchEmailChangeParams = async () => ({ ...(await fetchProfileParams()), newEmail: 'ann@example.com' });
const fetchPointParams = async () => ({ point: (await fetchItem('/venues', 'The Rail Bar')).point });
const fetchBusinessParams = async () => ({
  id: (await fetchItem('/posts', 'Corner Pocket Hall')).business.id,
});

const EMAIL_PARAMS = { email: 'ann@example.com', resetPassword: false };

// Each case is a route name, a text that the screen must show, and the route's params or a function that fetches them.
const SIGNED_OUT_CASES = [
  ['Welcome', 'Meet players at your level', undefined],
  ['Password', 'Forgot your password?', { mode: 'signIn' }],
  ['EmailLink', 'Send e-mail', EMAIL_PARAMS],
  ['EmailCode', /We wrote to ann@example.com/, EMAIL_PARAMS],
  ['OpenedLink', 'New password', { token: 'unused', resetPassword: true }],
  ['Legal', /help@cuetown.test/, { name: 'privacy' }],
];

const SIGNED_IN_CASES = [
  ['Home', /First break and run/, { screen: 'Feed' }],
  ['Home', /^\d+ of \d+$/, { screen: 'Events' }],
  ['Home', 'Jump and break cue', { screen: 'Market' }],
  ['Home', 'Marcus Bell', { screen: 'Chats' }],
  ['AddVenue', 'Tap the map to place the pin', undefined],
  ['BlockedUsers', 'Nobody is blocked', undefined],
  ['BusinessForm', 'Business name', undefined],
  ['BusinessProfile', 'Frank Moretti', fetchBusinessParams],
  ['ChangeEmail', 'New e-mail address', fetchProfileParams],
  ['ChangePassword', 'Current password', fetchProfileParams],
  ['ChoosePlace', 'My home area', undefined],
  ['ChooseVenue', 'The Rail Bar', undefined],
  ['Composer', 'Show to players nearby', undefined],
  ['ConfirmEmail', /ann@example.com/, fetchEmailChangeParams],
  ['Connections', 'Zoe Hartley', { list: 'received' }],
  ['Conversation', 'Always. Corner Pocket?', withId('/conversations', 'Dana Okafor')],
  ['DeleteAccount', /Chalk It Up/, undefined],
  ['Devices', 'This device', undefined],
  ['DownloadData', 'Download my data', undefined],
  ['EditProfile', 'Display name', fetchProfileParams],
  ['EditVenue', 'Ask a moderator', withId('/venues', 'Corner Pocket Hall')],
  ['EventDetail', 'Add to calendar', async () => ({ id: (await api.get('/events')).items[0].id })],
  ['EventForm', 'Start date', undefined],
  ['HomeArea', 'Tap the map to move the pin', undefined],
  ['InvitePlayers', 'My connections', withId('/teams/mine', 'Chalk It Up', 'teamId')],
  ['LinkEvent', /\d:\d\d\s[AP]M/, withId('/teams/mine', 'Chalk It Up', 'teamId')],
  ['ListingDetail', 'Message seller', withId('/listings', 'Tournament ball set')],
  ['ListingForm', 'Condition', undefined],
  ['MyBusiness', 'No business yet', undefined],
  ['MyContent', 'Posts', undefined],
  ['MyProfile', 'Maya Reyes', undefined],
  ['MyTeams', 'Chalk It Up', undefined],
  ['Notices', 'Zoe Hartley asked to connect', undefined],
  ['OwnItems', 'Jump and break cue', { kind: 'listing' }],
  ['PhotoViewer', 'Photo 1 of 1', { urls: ['file:///photo.jpg'] }],
  ['PlayerProfile', 'Carmen Ortega', withId('/users/nearby', 'Carmen Ortega')],
  ['PostDetail', 'Comments', withId('/posts', 'Dana Okafor')],
  ['Practice', /^\d+ of 50 potted/, undefined],
  ['PracticeForm', 'Balls potted', undefined],
  ['Report', 'What is wrong?', { targetKind: 'user', targetId: 'unused' }],
  ['Settings', 'maya@cuetown.test', undefined],
  ['TeamDetail', 'Members · 5 of 30', withId('/teams/mine', 'Chalk It Up')],
  ['TeamForm', 'Team name', undefined],
  ['UpForGame', 'For how long', undefined],
  ['VenueDetail', '$14 an hour', withId('/venues', 'Corner Pocket Hall')],
  ['VenuesAround', 'The Rail Bar', fetchPointParams],
  ['VenueSuggestions', 'Bowery Billiard Parlor', undefined],
  ['VideoPlayer', 'Video', { url: 'file:///clip.mp4' }],
];

const errorSpy = jest.spyOn(console, 'error');
const warningSpy = jest.spyOn(console, 'warn');

async function expectTextWithoutWarnings(expectedText) {
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect([...errorSpy.mock.calls.splice(0), ...warningSpy.mock.calls.splice(0)]).toEqual([]);
}

async function checkRoute(routeName, expectedText, params) {
  await openRoute(routeName, typeof params === 'function' ? await params() : params);
  await expectTextWithoutWarnings(expectedText);
}

const authenticate = (email, mode) => api.post('/auth/password', { email, password: DEMO_PASSWORD, mode });

test('every registered route has a case in this file', () => {
  const testedRoutes = new Set([...SIGNED_OUT_CASES, ...SIGNED_IN_CASES].map(([routeName]) => routeName));
  const registeredRoutes = Object.keys({ ...signedOutScreens, ...commonScreens, ...detailScreens });
  expect(registeredRoutes.filter((routeName) => !testedRoutes.has(routeName))).toEqual([]);
});

describe('signed out', () => {
  beforeAll(() => launchApp());
  afterAll(closeApp);

  test.each(SIGNED_OUT_CASES)('%s renders %s', checkRoute);
});

describe('signed in without a profile', () => {
  beforeAll(async () => launchApp(await authenticate(`${Platform.OS}@example.com`, 'signUp')));
  afterAll(closeApp);

  test('SetUp renders its first step', () => expectTextWithoutWarnings('What should we call you?'));
});

describe('signed in', () => {
  beforeAll(async () => launchApp(await authenticate('maya@cuetown.test', 'signIn')));
  afterAll(closeApp);

  test.each(SIGNED_IN_CASES)('%s renders %s', checkRoute);

  test.each([
    ['Places', 'Open now'],
    ['Players', 'Carmen Ortega'],
    ['Teams', 'Chalk It Up'],
  ])('the %s pane of Map renders %s', async (pane, expectedText) => {
    await openRoute('Home', { screen: 'Map' });
    fireEvent.press(screen.getByRole('tab', { name: pane }));
    await expectTextWithoutWarnings(expectedText);
  });
});
