import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, renderAsync, renderHook, screen } from '@testing-library/react-native';
import { WindowMetricsProvider } from '../../src/components/ui/fontScale';
import '../../src/i18n';
import { queryClient } from '../../src/services/queryCache';
import { useDialogStore } from '../../src/store/dialogStore';

// The first render of a test file loads its modules, which can exceed the default timeout of 1 s.
configure({ asyncUtilTimeout: 30_000 });

// By default, TanStack Query updates components from a timer, which fires after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

const Stack = createNativeStackNavigator();

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <WindowMetricsProvider>{children}</WindowMetricsProvider>
  </QueryClientProvider>
);

/** Renders one screen with an empty query cache and no server. The test mocks the services that it calls. */
export async function renderScreen(component, params?: object) {
  queryClient.clear();
  await renderAsync(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={component} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
}

/** `renderScreen` for a flow of several `screens`, keyed by route name. The first one is the initial route. */
export async function renderStack(screens) {
  await renderScreen(() => (
    <Stack.Navigator>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  ));
}

/** Renders `useHook` with the app's query cache as it is. */
export const renderQueryHook = (useHook) => renderHook(useHook, { wrapper }).result;

export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, value: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, value));
}

export const answerQuestion = (isConfirmed: boolean) =>
  act(async () => useDialogStore.getState().question.answer(isConfirmed));

export const createPage = (...items) => ({ items, nextCursor: null });

export const mockPendingResponse = (service, method: string) =>
  jest.spyOn(service, method).mockReturnValue(new Promise(() => {}));

/** Resolves the first call of `service[method]` to `response`. Later calls stay pending, as on a slow network. */
export const mockFirstResponse = (service, method: string, response) =>
  mockPendingResponse(service, method).mockResolvedValueOnce(response);
