import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { i18n } from '../src/i18n';
import { installDevice } from '../src/platform/device';
import { api } from '../src/services/api';
import { watchNetwork } from '../src/services/network.service';

let pingStatus: number;
let stopWatching: () => void;

/** Answers `/ping` with `pingStatus`, and never answers any other path. */
const server = createServer((request, response) => {
  if (request.url === '/ping') response.writeHead(pingStatus, { connection: 'close' }).end();
});

const emitNetInfoState = (state) => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

const waitForOnlineChange = () => new Promise((resolve) => onlineManager.subscribe(resolve));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  installDevice({ apiUrl: `http://127.0.0.1:${server.address().port}` });
});
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  onlineManager.setOnline(true);
  stopWatching = watchNetwork();
});
afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});
afterAll(() => void server.close());

test.each([
  ['a proxy without its server', 502],
  ['a captive portal', 200],
])('%s counts as offline, although the system reports internet access', async (_, status) => {
  pingStatus = status;
  emitNetInfoState({ isConnected: true, isInternetReachable: true });
  expect(await waitForOnlineChange()).toBe(false);
});

test('a reachable server counts as online, although the system reports no internet access', async () => {
  pingStatus = 204;
  emitNetInfoState({ isConnected: false });
  emitNetInfoState({ isConnected: true, isInternetReachable: false });
  expect(await waitForOnlineChange()).toBe(true);
});

test('an offline app polls until the server answers', async () => {
  pingStatus = 204;
  emitNetInfoState({ isConnected: false });
  jest.mocked(NetInfo.refresh).mockImplementationOnce(() => emitNetInfoState({ isConnected: true }));
  jest.runOnlyPendingTimers();
  expect(await waitForOnlineChange()).toBe(true);
});

test('a call with no response times out at 15 s', async () => {
  const response = api.get('/listings');
  await once(server, 'request');
  jest.advanceTimersByTime(15_000);
  await expect(response).rejects.toThrow(i18n.t('common.failure.timeout'));
});
