import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import '../src/i18n';
import { SetUpScreen } from '../src/screens/SetUp/SetUpScreen';
import { queryClient } from '../src/services/queryCache';
import { useDialogStore } from '../src/store/dialogStore';

const Stack = createNativeStackNavigator();

const goBack = () =>
  act(() =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent.press(screen.getByLabelText('Back')),
  );

test("going back, by Android's key too, returns a step with its answer, and then offers to sign out", async () => {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="SetUp" component={SetUpScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Maya');
  fireEvent.press(screen.getByLabelText('Continue'));
  await screen.findByText('Step 2 of 6');

  await goBack();
  expect(await screen.findByDisplayValue('Maya')).toBeOnTheScreen();
  expect(useDialogStore.getState().question).toBeUndefined();

  await goBack();
  expect(useDialogStore.getState().question.title).toBe('Sign out?');
});
