import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import '../../src/i18n';
import { queryClient } from '../../src/services/queryCache';

// The first render of a test file loads its modules, which can exceed the default timeout of 1 s.
configure({ asyncUtilTimeout: 30_000 });

const Stack = createNativeStackNavigator();

/** Renders one screen with an empty query cache and no server. The test mocks the services that it calls. */
export function renderScreen(component, params?: object) {
  queryClient.clear();
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Screen" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

export const createPage = (...items) => ({ items, nextCursor: null });

/** Resolves the first call of `service[method]` to `response`. Later calls stay pending, as on a slow network. */
export const mockFirstResponse = (service, method: string, response) =>
  jest
    .spyOn(service, method)
    .mockReturnValue(new Promise(() => {}))
    .mockResolvedValueOnce(response);
