import { matchesRequest } from '../../dev/testing/matchesRequest';

// Factories call the server by its IP address, which is never intercepted.
export const APP_API_URL = process.env.API_URL.replace(
  '127.0.0.1',
  'localhost',
);

const sendToServer = global.fetch;
const releaseCallbacks = [];

afterEach(() => {
  global.fetch = sendToServer;
  // A held request keeps its timeout timer, which prevents the worker from exiting.
  releaseCallbacks.splice(0).forEach(release => release());
});

function throwNetworkError() {
  throw new TypeError('fetch failed');
}

function waitForAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

async function describeRequest(request) {
  const { pathname, search, searchParams } = new URL(request.url);
  const headers = Object.fromEntries(request.headers);
  const isJson = headers['content-type'] === 'application/json';
  return {
    method: request.method,
    path: pathname,
    search,
    query: Object.fromEntries(searchParams),
    headers,
    body: isJson && request.body ? await request.clone().json() : undefined,
  };
}

/**
 * Logs the app's HTTP requests until the test ends, and lets the test disturb
 * them. Each rule takes a `matchesRequest` pattern and returns its own removal.
 */
export function interceptRequests({ getIsOnline = () => true } = {}) {
  const requests = [];
  const rules = new Set();

  global.fetch = async (...args) => {
    const request = new Request(...args);
    const entry = await describeRequest(request);
    if (request.url.startsWith(process.env.API_URL)) {
      return sendToServer(request);
    }
    requests.push(entry);
    if (!getIsOnline()) {
      throwNetworkError();
    }
    const rule = [...rules].findLast(({ pattern }) =>
      matchesRequest(pattern, entry),
    );
    return (rule?.respond ?? sendToServer)(request);
  };

  function addRule(pattern, respond) {
    const rule = { pattern, respond };
    rules.add(rule);
    return () => rules.delete(rule);
  }

  /** The server answers, but the app waits until the returned function is called or the test ends. */
  function holdResponses(pattern) {
    let release;
    const released = new Promise(resolve => (release = resolve));
    releaseCallbacks.push(release);
    const removeRule = addRule(pattern, async request => {
      const response = await sendToServer(request);
      await Promise.race([released, waitForAbort(request.signal)]);
      return response;
    });
    return () => {
      removeRule();
      release();
    };
  }

  return {
    getRequests: (pattern = /./) =>
      requests.filter(entry => matchesRequest(pattern, entry)),
    failRequests: pattern => addRule(pattern, throwNetworkError),
    /** The server handles the request, but its response is lost. */
    dropResponses: pattern =>
      addRule(pattern, request =>
        sendToServer(request).then(throwNetworkError),
      ),
    stubResponses: (pattern, { status = 200, body = {} }) =>
      addRule(pattern, () => Response.json(body, { status })),
    holdResponses,
  };
}
