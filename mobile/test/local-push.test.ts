import { focusManager, QueryObserver } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { createLocalPush } from '../dev/localPush';
import { installDevice } from '../src/platform/device';
import { queryClient } from '../src/services/queryCache';

const mockSocket = new EventEmitter();
jest.mock('socket.io-client', () => ({ io: () => mockSocket }));

const MESSAGE = { senderId: 'ben', conversationId: 'ann-ben', text: 'secret123' };
const NOTICE = { kind: 'teamInvited', actor: { displayName: 'Ben' }, title: 'Bank Shots' };

const raise = jest.fn();
let unsubscribe: () => void;

const getRaisedBodies = () => raise.mock.calls.map(([{ body }]) => body);

function openThread() {
  const queryKey = ['messages', MESSAGE.conversationId];
  new QueryObserver(queryClient, { queryKey, initialData: [], staleTime: Infinity }).subscribe(
    () => undefined,
  );
}

beforeEach(() => {
  installDevice({ apiUrl: 'http://127.0.0.1' });
  focusManager.setFocused(true);
  queryClient.setQueryData(['me'], { id: 'ann', mutedNotices: [] });
  unsubscribe = createLocalPush({ askPermission: jest.fn(), raise }).onMessage(jest.fn());
});
afterEach(() => {
  unsubscribe();
  queryClient.clear();
  raise.mockClear();
});

test('a notice raises a notification with its text', () => {
  mockSocket.emit('notice:new', NOTICE);
  expect(getRaisedBodies()).toEqual(['Ben invited you to Bank Shots']);
});

test('a message raises a notification without its text', () => {
  mockSocket.emit('message:new', MESSAGE);
  expect(getRaisedBodies()).toEqual(['You have a new message']);
});

test("the user's own message raises nothing", () => {
  mockSocket.emit('message:new', { ...MESSAGE, senderId: 'ann' });
  expect(getRaisedBodies()).toEqual([]);
});

test('the Messages toggle silences messages', () => {
  queryClient.setQueryData(['me'], { id: 'ann', mutedNotices: ['messages'] });
  mockSocket.emit('message:new', MESSAGE);
  expect(getRaisedBodies()).toEqual([]);
});

test('a message in the open thread raises a notification only while the app is in the background', () => {
  openThread();
  mockSocket.emit('message:new', MESSAGE);
  expect(getRaisedBodies()).toEqual([]);

  focusManager.setFocused(false);
  mockSocket.emit('message:new', MESSAGE);
  expect(getRaisedBodies()).toEqual(['You have a new message']);
});

test('nothing is raised after unsubscribing', () => {
  unsubscribe();
  mockSocket.emit('notice:new', NOTICE);
  mockSocket.emit('message:new', MESSAGE);
  expect(getRaisedBodies()).toEqual([]);
});
