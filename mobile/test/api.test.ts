import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Toast from 'react-native-toast-message';
import { installDevice } from '../src/platform/device';
import { api } from '../src/services/api';
import { queryClient } from '../src/services/queryCache';
import { sessionService } from '../src/services/session.service';
import { mapTab } from '../src/store/filterStore';
import { currentSession, useSessionStore } from '../src/store/sessionStore';

const session = { accessToken: 'old', refreshToken: 'r1', userId: 'ann', readOnly: false, hasProfile: true };
const unauthorized = { statusCode: 401, code: 'unauthorized', message: 'Sign in to continue' };

let refreshes = 0;
let answerRefresh;

const server = createServer((request, response) => {
  const reply = (body) =>
    response.writeHead(body.statusCode ?? 200, { connection: 'close' }).end(JSON.stringify(body));
  if (request.url !== '/auth/refresh')
    return reply(
      request.headers.authorization === 'Bearer old' ? unauthorized : { as: request.headers.authorization },
    );
  refreshes += 1;
  answerRefresh(reply, response);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const tokens = { write: jest.fn(), clear: jest.fn() };
  installDevice({
    apiUrl: `http://127.0.0.1:${server.address().port}/`,
    tokens,
    files: { clear: jest.fn() },
  });
});
beforeEach(async () => {
  refreshes = 0;
  await sessionService.adopt(session);
});
afterEach(() => sessionService.forget());
afterAll(() => void server.close());

test('five calls that get 401 at once share one refresh, and all succeed', async () => {
  answerRefresh = (reply) => reply({ ...session, accessToken: 'new', refreshToken: 'r2' });
  const replies = await Promise.all([1, 2, 3, 4, 5].map((n) => api.get(`/things/${n}`)));
  expect(replies).toEqual(Array(5).fill({ as: 'Bearer new' }));
  expect(refreshes).toBe(1);
});

test('a refresh that fails for lack of network leaves the user signed in', async () => {
  answerRefresh = (_, response) => response.destroy();
  await expect(api.get('/things')).rejects.toThrow('Cannot reach Cuetown');
  expect(currentSession()).toEqual(session);
});

test('a refused refresh signs out and leaves nothing stored', async () => {
  answerRefresh = (reply) => reply(unauthorized);
  queryClient.setQueryData(['me'], { displayName: 'Ann' });
  mapTab.set({ pane: 'teams' });
  await expect(api.get('/things')).rejects.toThrow('Sign in to continue');
  expect([currentSession(), queryClient.getQueryData(['me']), await AsyncStorage.getAllKeys()]).toEqual([
    null,
    undefined,
    [],
  ]);
});

test('a refused refresh tells the user that they were signed out', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  answerRefresh = (reply) => reply(unauthorized);
  await expect(api.get('/things')).rejects.toThrow();
  expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ text1: 'This device was signed out.' }));
});

test("a call is not repeated under the next user's sign-in", async () => {
  const ben = { ...session, userId: 'ben', accessToken: 'bens', refreshToken: 'b1' };
  answerRefresh = (reply) => sessionService.adopt(ben).then(() => reply({ ...session, accessToken: 'new' }));
  await expect(api.post('/things')).rejects.toThrow('Sign in to continue');
  expect(currentSession()).toEqual(ben);
});

test('a response is rejected if another account has signed in since its request', async () => {
  useSessionStore.setState({ session: { ...session, accessToken: 'valid' } });
  const response = api.post('/things');

  useSessionStore.setState({ session: { ...session, userId: 'ben' } });

  await expect(response).rejects.toThrow('userId changed from ann to ben');
});
