import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { SetUpScreen } from '../src/screens/SetUp/SetUpScreen';
import { positionService } from '../src/services/position.service';
import { usersService } from '../src/services/users.service';
import { useDialogStore } from '../src/store/dialogStore';
import { fillField, mockPendingResponse, pressControl, renderScreen } from './support/render-screen';

jest.mock('../src/components/map/AppMap', () => ({ AppMap: () => null }));

const goBack = () =>
  act(() =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent.press(screen.getByLabelText('Back')),
  );

test("going back, by Android's key too, returns a step with its answer, and then offers to sign out", async () => {
  await renderScreen(SetUpScreen);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Maya');
  fireEvent.press(screen.getByLabelText('Continue'));
  await screen.findByText('Step 2 of 6');

  await goBack();
  expect(await screen.findByDisplayValue('Maya')).toBeOnTheScreen();
  expect(useDialogStore.getState().question).toBeUndefined();

  await goBack();
  expect(useDialogStore.getState().question.title).toBe('Sign out?');
});

test("a step's validation error is announced", async () => {
  await renderScreen(SetUpScreen);
  await fillField('Display name', '');

  await pressControl('Continue');

  const [lastAnnouncement] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(screen.getByRole('alert')).toHaveTextContent(lastAnnouncement);
});

test('Discoverable cannot be changed while the profile is being saved', async () => {
  jest.spyOn(positionService, 'getPermission').mockResolvedValue({ granted: true });
  jest.spyOn(positionService, 'requestPosition').mockResolvedValue({ lat: 40.71, lon: -74.01 });
  const setUpProfile = mockPendingResponse(usersService, 'setUp');
  await renderScreen(SetUpScreen);
  await fillField('Display name', 'Maya');
  const labels = [
    'Continue',
    'Continue',
    'Snooker',
    'Continue',
    'Beginner',
    'Continue',
    'Continue',
    'Discoverable',
    'Finish',
  ];
  for (const label of labels) await pressControl(label);

  await pressControl('Discoverable');

  expect(setUpProfile).toHaveBeenCalledWith(expect.objectContaining({ discoverable: true }));
  expect(screen.getByRole('switch', { name: 'Discoverable' })).toBeChecked();
});
