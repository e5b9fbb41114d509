import { FakeSocket } from '@crewfold/dev-app/src/fakes';

import { connectLiveUpdates } from '../connectLiveUpdates';

const CONNECTION_LOST = 1006;
const NOT_SIGNED_IN = 4401;

function connectWithFakes() {
  const sockets: FakeSocket[] = [];
  const callbacks = { refreshSession: jest.fn(async () => undefined), onReady: jest.fn(), onStalePaths: jest.fn() };
  const stop = connectLiveUpdates({
    ...callbacks,
    getAccessToken: () => 'access-token',
    createSocket: () => {
      const socket = new FakeSocket('ws://api.crewfold.test');
      sockets.push(socket);
      return socket;
    },
  });
  return { ...callbacks, stop, sockets, getSocket: () => sockets.at(-1)! };
}

/** Closes `socket` and returns the milliseconds until the next attempt. */
async function measureRetryDelay(socket: FakeSocket, closeCode = CONNECTION_LOST): Promise<number> {
  const closedAt = jest.now();
  socket.simulateClose(closeCode);
  await jest.runOnlyPendingTimersAsync();
  return jest.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the access token as its first message', () => {
  const socket = connectWithFakes().getSocket();
  socket.simulateOpen();
  expect(socket.sentMessages).toEqual(['access-token']);
});

it('doubles the retry delay up to 30 seconds', async () => {
  const { getSocket } = connectWithFakes();
  const delays: number[] = [];
  while (delays.length < 7) {
    delays.push(await measureRetryDelay(getSocket()));
  }
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay once the server is ready', async () => {
  const { getSocket } = connectWithFakes();
  await measureRetryDelay(getSocket());
  getSocket().simulateMessage({ type: 'ready' });
  expect(await measureRetryDelay(getSocket())).toBe(1000);
});

it('reports that a ready socket is a retry', async () => {
  const { getSocket, onReady } = connectWithFakes();
  await measureRetryDelay(getSocket());
  getSocket().simulateMessage({ type: 'ready' });
  expect(onReady).toHaveBeenCalledWith(true);
});

it('refreshes the session when the server refuses the token', async () => {
  const { getSocket, refreshSession } = connectWithFakes();
  await measureRetryDelay(getSocket(), NOT_SIGNED_IN);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('opens no socket after it is stopped during a retry delay', async () => {
  const { getSocket, sockets, stop } = connectWithFakes();
  getSocket().simulateClose(CONNECTION_LOST);
  stop();
  await jest.runOnlyPendingTimersAsync();
  expect(sockets).toHaveLength(1);
});
