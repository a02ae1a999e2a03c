import { focusManager, onlineManager } from '@tanstack/react-query';
import { installDevice } from '../src/platform/device';
import { socketService } from '../src/services/socket.service';

const mockSocket = {
  connected: false,
  on: jest.fn(),
  connect: jest.fn(),
  disconnect: jest.fn().mockReturnThis(),
};
jest.mock('socket.io-client', () => ({ io: () => mockSocket }));

let closeSocket: () => void;

function returnFromBackground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

beforeEach(() => {
  installDevice({ apiUrl: 'http://127.0.0.1' });
  closeSocket = socketService.open();
  mockSocket.connected = false;
  mockSocket.connect.mockClear();
});

test('a socket that dropped in the background reconnects on return, without backoff', () => {
  returnFromBackground();
  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('a socket that stayed connected in the background is kept', () => {
  mockSocket.connected = true;
  returnFromBackground();
  expect(mockSocket.connect).not.toHaveBeenCalled();
});

test('a socket that still reports a connection after an outage is replaced', () => {
  mockSocket.connected = true;
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('a socket closed by sign-out stays closed', () => {
  closeSocket();
  returnFromBackground();
  expect(mockSocket.connect).not.toHaveBeenCalled();
});
