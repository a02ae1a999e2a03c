/* eslint-disable @typescript-eslint/no-require-imports -- The entry reads EXPO_PUBLIC_API_URL when it loads. */
import { act, cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import http from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { AppRegistry } from 'react-native';
import { phoneTokens } from '../../src/platform/native/tokens';
import { queryClient } from '../../src/services/queryCache';
import { sessionService } from '../../src/services/session.service';

/** Loads the production entry for the calling test file. Other files use the same server (see `global-setup.ts`). */
export function setUpProductionApp() {
  beforeAll(async () => {
    // Loading the app blocks the event loop, so the agent could reuse a socket that the server has closed meanwhile.
    http.globalAgent = new http.Agent({ keepAlive: false });
    const launcherSocket = connect(Number(process.env.DEMO_LAUNCHER_PORT), '127.0.0.1');
    process.env.EXPO_PUBLIC_API_URL = await text(launcherSocket);
    // Replies from a real server arrive outside `act`, which React would otherwise warn about.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    configure({ asyncUtilTimeout: 30_000 });
    jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
  });
}

const findScreens = () => screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route);

const waitForQueries = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Renders the component that the production entry registered, with `session` in the secure store. */
export async function launchApp(session?: object) {
  if (session) await phoneTokens.write(JSON.stringify(session));
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const App = getRootComponent();
  render(<App />);
  await waitFor(() => expect(findScreens()).not.toHaveLength(0));
  await waitForQueries();
}

export async function closeApp() {
  cleanup();
  await sessionService.forget();
}

/** Replaces the navigation stack with one route, and waits for its data. */
export async function openRoute(name: string, params?: object) {
  const { navigation } = findScreens()[0].props;
  await act(async () => navigation.reset({ routes: [{ name, params }] }));
  await waitForQueries();
}

/** Opens a route on top of the current one, and waits for its data. */
export async function pushRoute(name: string, params?: object) {
  const { navigation } = findScreens()[0].props;
  await act(async () => navigation.push(name, params));
  await waitForQueries();
}
