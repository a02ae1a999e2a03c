import '@testing-library/react-native/dont-cleanup-after-each';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { api } from '../src/services/api';
import { sessionService } from '../src/services/session.service';
import { useDialogStore } from '../src/store/dialogStore';
import { currentSession } from '../src/store/sessionStore';
import { closeApp, launchApp, openRoute, pushRoute, setUpProductionApp } from './support/production-app';

setUpProductionApp();

const KEYBOARD_HEIGHT = 300;

const emitNativeEvent = (name, payload?) => act(async () => DeviceEventEmitter.emit(name, payload));
const showKeyboard = () =>
  emitNativeEvent('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } });

beforeAll(async () => {
  const credentials = { email: 'maya@cuetown.test', password: DEMO_PASSWORD, mode: 'signIn' };
  await launchApp(await api.post('/auth/password', credentials));
});
afterAll(closeApp);

beforeEach(() => openRoute('MyProfile'));
afterEach(() => act(async () => useDialogStore.setState({}, true)));

test('an open sheet hides the screen behind it from screen readers', async () => {
  await pushRoute('Settings');

  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Sign out?');

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a form announces that it has invalid fields', async () => {
  await pushRoute('PracticeForm');

  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Check the fields marked in red.',
    ),
  );
});

test('a private photo that fails to load is requested again with a renewed token', async () => {
  await pushRoute('PhotoViewer', { urls: ['https://cuetown.test/photo.jpg'], isPrivate: true });
  await act(() => sessionService.update({ accessToken: 'expired' }));
  const getPhoto = () => screen.UNSAFE_getAllByType(Image).at(-1);

  fireEvent(getPhoto(), 'error');

  await waitFor(() => expect(getPhoto().props.source.headers.Authorization).not.toBe('Bearer expired'));
  expect(getPhoto().props.source.headers.Authorization).toBe(`Bearer ${currentSession().accessToken}`);
});

describe('when the keyboard opens', () => {
  test('toasts move above it', async () => {
    await showKeyboard();

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
  });

  test.each([
    ['scrolls to a focused input below the viewport', 500, [[{ y: 324 }]]],
    ['does not scroll to a visible input', 100, []],
  ])('a form %s', async (_, inputTop, expectedScrollCalls) => {
    await openRoute('PracticeForm');
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    scrollView.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
    scrollView.instance.scrollTo.mockClear();
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce({ measureLayout: (_, onSuccess) => onSuccess(0, inputTop, 358, 100) });

    await showKeyboard();

    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedScrollCalls);
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes an open sheet and keeps its screen', async () => {
      await pushRoute('Settings');
      fireEvent.press(screen.getByLabelText('Sign out'));
      await screen.findByText('Sign out?');

      await emitNativeEvent('hardwareBackPress');

      expect(screen.queryByText('Sign out?')).toBeNull();
      expect(screen.getByText('Settings')).toBeOnTheScreen();
    });

    test('asks before it discards a changed form', async () => {
      await pushRoute('PracticeForm');
      await act(async () => fireEvent.changeText(screen.getByLabelText('Balls potted'), '12'));

      await emitNativeEvent('hardwareBackPress');

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}
