import { fireEvent, screen } from '@testing-library/react-native';
import { HomeAreaScreen } from '../src/screens/Location/HomeAreaScreen';
import { SetUpScreen } from '../src/screens/SetUp/SetUpScreen';
import { positionService } from '../src/services/position.service';
import { usersService } from '../src/services/users.service';
import { mockFirstResponse, renderScreen } from './support/render-screen';

jest.mock('../src/components/map/AppMap', () => ({ AppMap: () => null }));

beforeAll(() => {
  jest.spyOn(positionService, 'getPermission').mockResolvedValue({ granted: false, canAskAgain: true });
  jest.spyOn(positionService, 'requestPosition').mockResolvedValue(null);
});

async function renderHomeArea() {
  mockFirstResponse(usersService, 'me', { homePoint: { lat: 60.39, lon: 5.32 }, homeLabel: 'Bergen' });
  await renderScreen(HomeAreaScreen);
}

async function continueToStep(stepNumber: number) {
  fireEvent.press(screen.getByLabelText('Continue'));
  await screen.findByText(`Step ${stepNumber} of 6`);
}

async function renderHomeStep() {
  await renderScreen(SetUpScreen);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Maya');
  await continueToStep(2);
  await continueToStep(3);
  fireEvent.press(screen.getByLabelText('Snooker'));
  await continueToStep(4);
  fireEvent.press(screen.getByLabelText('Pro'));
  await continueToStep(5);
}

async function searchForOslo() {
  fireEvent.changeText(await screen.findByLabelText('Search for a city'), 'oslo, norway');
  return screen.findByLabelText(/^Oslo, /);
}

test('choosing a city clears the location permission message', async () => {
  await renderHomeArea();
  fireEvent.press(await screen.findByLabelText('My position'));
  await screen.findByText(/^Location is off/);

  fireEvent.press(await searchForOslo());

  await screen.findByLabelText('My position');
  expect(screen.queryByText(/^Location is off/)).not.toBeOnTheScreen();
});

test('Save is disabled while a city is typed but not chosen', async () => {
  await renderHomeArea();

  await searchForOslo();

  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('set-up shows its validation error while a city is typed but not chosen', async () => {
  await renderHomeStep();
  await searchForOslo();

  fireEvent.press(screen.getByLabelText('Continue'));

  expect(await screen.findByText('Choose a place')).toBeOnTheScreen();
});
