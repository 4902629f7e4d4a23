const UNAUTHORIZED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
// Only a connection that lasts this long resets the backoff, so a server that
// accepts and closes sockets is not retried at the initial rate.
const STABLE_CONNECTION_MS = 30_000;

/** Returns a random delay in the upper half of an exponentially growing limit. */
function getBackoffDelay(failureCount) {
  const limit = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return (limit * (1 + Math.random())) / 2;
}

/**
 * Keeps a socket to /events open until the returned function is called or the
 * login ends. `onEvent` receives `{type: 'ready'}` after each connection. The
 * server does not replay the events that were sent between two connections.
 */
export function openEventStream(
  { config, httpClient, WebSocket },
  { onEvent, onDisconnect },
) {
  const { session } = httpClient;
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/events`;
  let socket = null;
  let timerId = null;
  let failureCount = 0;
  let isClosed = false;

  // The handshake, stability and backoff timers never run at the same time.
  function replaceTimer(callback, delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function discardSocket() {
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect(rejectedToken) {
    if (isClosed) {
      return;
    }
    discardSocket();
    onDisconnect();
    replaceTimer(
      () => connectSocket(rejectedToken),
      getBackoffDelay(failureCount),
    );
    failureCount += 1;
  }

  function resetBackoff() {
    failureCount = 0;
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      replaceTimer(resetBackoff, STABLE_CONNECTION_MS);
    }
    onEvent(event);
  }

  function openSocket(accessToken) {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = handleMessage;
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) =>
      scheduleReconnect(code === UNAUTHORIZED_CLOSE_CODE ? accessToken : null);
    replaceTimer(() => scheduleReconnect(null), HANDSHAKE_TIMEOUT_MS);
  }

  async function connectSocket(rejectedToken) {
    try {
      const accessToken = rejectedToken
        ? await session.refreshAccessToken(rejectedToken)
        : await session.getAccessToken();
      if (accessToken && !isClosed) {
        openSocket(accessToken);
      }
    } catch {
      scheduleReconnect(rejectedToken);
    }
  }

  function closeStream() {
    isClosed = true;
    clearTimeout(timerId);
    discardSocket();
    unsubscribeFromSessionEnd();
  }

  const unsubscribeFromSessionEnd = session.subscribeToEnd(closeStream);
  connectSocket(null);
  return closeStream;
}
