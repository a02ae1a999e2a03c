import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { useIncomingLinks } from '../src/navigation/useIncomingLinks';
import { installDevice } from '../src/platform/device';
import { takeLaunchUrl } from '../src/platform/native/launchUrl';

/** The most recent URL that the native side received, whether or not JavaScript was running. */
let mockNativeUrl: string | null;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNativeUrl,
  clearInitialURL: () => (mockNativeUrl = null),
}));

installDevice({ apiUrl: 'https://cuetown.test', takeLaunchUrl });

const SIGNED_OUT_ROUTES = ['Welcome', 'OpenedLink'];
const SIGNED_IN_ROUTES = ['Home', 'PlayerProfile', 'VenueDetail', 'EventDetail'];

const Stack = createNativeStackNavigator();

function RouteLabel({ route }) {
  return <Text>{[route.name, route.params?.id ?? route.params?.token].join(' ')}</Text>;
}

function TestNavigator({ routeNames }) {
  const navigation = useNavigationContainerRef();
  const openPendingLink = useIncomingLinks(navigation);
  return (
    <NavigationContainer ref={navigation} onReady={openPendingLink} onStateChange={openPendingLink}>
      <Stack.Navigator>
        {routeNames.map((name) => (
          <Stack.Screen key={name} name={name} component={RouteLabel} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const urlListeners = new Set<(event: { url: string }) => void>();

function emitUrl(url: string) {
  mockNativeUrl = url;
  return act(async () => urlListeners.forEach((listener) => listener({ url })));
}

beforeEach(() => {
  mockNativeUrl = null;
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

describe('an incoming link', () => {
  test.each([
    ['https://cuetown.test/open/events/42', SIGNED_IN_ROUTES, 'EventDetail 42'],
    ['https://cuetown.test/open/sign-in/token-1', SIGNED_OUT_ROUTES, 'OpenedLink token-1'],
  ])('%s opens its screen on a cold start', async (url, routeNames, expectedLabel) => {
    mockNativeUrl = url;

    render(<TestNavigator routeNames={routeNames} />);
    await act(async () => {});

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['cuetown://players/42', 'PlayerProfile 42'],
    ['https://cuetown.test/open/venues/42?utm_source=chat', 'VenueDetail 42'],
    ['exp://127.0.0.1:8081/--/events/42', 'EventDetail 42'],
  ])('%s opens its screen while the app is running', async (url, expectedLabel) => {
    render(<TestNavigator routeNames={SIGNED_IN_ROUTES} />);

    await emitUrl(url);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('is not opened again when the app is remounted', async () => {
    render(<TestNavigator routeNames={SIGNED_IN_ROUTES} />);
    await emitUrl('cuetown://events/42');
    screen.unmount();

    render(<TestNavigator routeNames={SIGNED_IN_ROUTES} />);
    await act(async () => {});

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('stays pending until sign-in and set-up are complete', async () => {
    render(<TestNavigator routeNames={SIGNED_OUT_ROUTES} />);
    await emitUrl('cuetown://events/42');

    screen.rerender(<TestNavigator routeNames={['SetUp']} />);
    expect(screen.getByText('SetUp')).toBeOnTheScreen();

    screen.rerender(<TestNavigator routeNames={SIGNED_IN_ROUTES} />);
    expect(screen.getByText('EventDetail 42')).toBeOnTheScreen();
  });
});

describe('the app configuration', () => {
  function loadAppConfig(serverUrl: string) {
    process.env.EXPO_PUBLIC_API_URL = serverUrl;
    let config;
    jest.isolateModules(() => {
      config = jest.requireActual('../app.config').default;
    });
    return config;
  }

  test('associates the /open/ URLs of an HTTPS server with the app', () => {
    const { ios, android } = loadAppConfig('https://api.cuetown.test/');

    expect(ios.associatedDomains).toEqual(['applinks:api.cuetown.test']);
    expect(android.intentFilters).toMatchObject([
      { autoVerify: true, data: { scheme: 'https', host: 'api.cuetown.test', pathPrefix: '/open/' } },
    ]);
  });

  test('clears a replayed Android intent before React Native reads it', async () => {
    const config = loadAppConfig('https://api.cuetown.test/');
    const contents = 'override fun onCreate(savedInstanceState: Bundle?) {\n  super.onCreate(null)\n}';

    const { modResults } = await config.mods.android.mainActivity({
      ...config,
      modRequest: {},
      modResults: { contents },
    });

    expect(modResults.contents).toMatch(/fun onCreate.*intent\.setData\(null\).*super\.onCreate/s);
  });

  test('has no association for an HTTP server', () => {
    const { ios, android } = loadAppConfig('http://127.0.0.1:3000');

    expect(ios.associatedDomains).toBeUndefined();
    expect(android.intentFilters).toBeUndefined();
  });
});
