import { openEventStream } from '../../src/api/eventStream';
import { createStreamServices } from '../support/createStreamServices';

const ONE_HOUR_MS = 3_600_000;

async function openStream() {
  const context = await createStreamServices();
  const onEvent = jest.fn();
  openEventStream(context.services, { onEvent, onDisconnect: jest.fn() });
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, onEvent };
}

/** Accepts and drops the newest socket, and returns the delay before the next one. */
async function measureReconnectDelay(sockets, uptimeMs = 0) {
  sockets.at(-1).acceptConnection();
  await jest.advanceTimersByTimeAsync(uptimeMs);
  sockets.at(-1).dropConnection();
  const droppedAt = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return sockets.at(-1).createdAt - droppedAt;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

it('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await openStream();

  sockets[0].acceptConnection();

  expect(sockets[0].url).toBe('wss://api.example.com/events');
  expect(sockets[0].sentMessages).toEqual([{ accessToken: 'access-1' }]);
});

it('passes each event on', async () => {
  const { sockets, onEvent } = await openStream();
  sockets[0].acceptConnection();

  sockets[0].emitEvent({ type: 'post.created', postId: 'post-1' });

  expect(onEvent).toHaveBeenLastCalledWith({
    type: 'post.created',
    postId: 'post-1',
  });
});

it('doubles the backoff up to a limit while the server accepts and closes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { sockets } = await openStream();

  const delays = [];
  while (delays.length < 7) {
    delays.push(await measureReconnectDelay(sockets));
  }

  expect(delays).toEqual([1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000]);
});

it.each([
  [0, 1000],
  [0.9, 1900],
])(
  'with the random value %d, jitters the first delay to %d ms',
  async (randomValue, expectedDelay) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { sockets } = await openStream();

    expect(await measureReconnectDelay(sockets)).toBe(expectedDelay);
  },
);

it('resets the backoff after a stable connection', async () => {
  const { sockets } = await openStream();
  await measureReconnectDelay(sockets);
  await measureReconnectDelay(sockets);

  const delay = await measureReconnectDelay(sockets, ONE_HOUR_MS);

  expect(sockets).toHaveLength(4);
  expect(delay).toBeLessThanOrEqual(2000);
});

it('replaces a socket that never becomes ready', async () => {
  const { sockets } = await openStream();

  await jest.advanceTimersByTimeAsync(12_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('reconnects with a refreshed token after close code 4401', async () => {
  const { sockets } = await openStream();

  sockets[0].dropConnection(4401);
  await jest.advanceTimersToNextTimerAsync();
  sockets[1].acceptConnection();

  expect(sockets[1].sentMessages).toEqual([{ accessToken: 'access-2' }]);
});

it('retries a refresh that timed out', async () => {
  const { sockets, exchangeRefreshToken } = await openStream();
  exchangeRefreshToken.mockRejectedValueOnce(new Error('timeout'));

  sockets[0].dropConnection(4401);
  await jest.advanceTimersByTimeAsync(6000);
  sockets[1].acceptConnection();

  expect(sockets[1].sentMessages).toEqual([{ accessToken: 'access-2' }]);
});

it('closes the socket on sign-out', async () => {
  const { sockets, session } = await openStream();
  sockets[0].acceptConnection();

  await session.end();

  expect(sockets[0].isClosed).toBe(true);
});

it('makes no attempt after sign-out, even when another user signs in', async () => {
  const { sockets, session } = await openStream();
  sockets[0].dropConnection();

  await session.end();
  await session.start({ accessToken: 'other', refreshToken: 'other' });
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(sockets).toHaveLength(1);
});
