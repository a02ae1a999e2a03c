import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SetUpScreen } from '../src/screens/SetUp/SetUpScreen';
import { useDialogStore } from '../src/store/dialogStore';
import { renderScreen } from './support/render-screen';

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
