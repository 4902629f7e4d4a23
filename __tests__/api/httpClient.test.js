import { waitFor } from '@testing-library/react-native';
import WebSocket from 'ws';

import { createFakeTokenStorage } from '../../dev/fakes/storage';
import {
  createMember,
  createTokens,
  generatePhone,
} from '../../dev/testing/factories';
import { requestOtp, revokeLogin } from '../../src/api/auth';
import { openEventStream } from '../../src/api/eventStream';
import { createHttpClient } from '../../src/api/httpClient';
import { APP_API_URL, interceptRequests } from '../support/interceptRequests';

const REFRESH_REQUEST = 'POST /auth/refresh';
const EXPIRED_TOKEN = 'expired';

async function createClient({
  phone = generatePhone(),
  ...tokenOverrides
} = {}) {
  const tokens = { ...(await createTokens(phone)), ...tokenOverrides };
  const tokenStorage = createFakeTokenStorage();
  await tokenStorage.saveTokens(tokens);
  const httpClient = createHttpClient({ apiUrl: APP_API_URL, tokenStorage });
  return { httpClient, phone, tokens, tokenStorage, ...interceptRequests() };
}

afterEach(() => {
  jest.useRealTimers();
});

describe('a request', () => {
  it('carries the stored access token', async () => {
    const { httpClient, phone } = await createClient();

    expect(await httpClient.get('/me')).toMatchObject({ phone });
  });

  it("rejects with the fields of the server's refusal", async () => {
    const { httpClient, phone } = await createClient();
    await requestOtp(httpClient, phone);

    await expect(requestOtp(httpClient, phone)).rejects.toMatchObject({
      status: 429,
      code: 'resend_too_soon',
      retryAfter: expect.any(Number),
      isRefusal: true,
    });
  });

  it('times out after 10 seconds', async () => {
    const { httpClient, holdResponses } = await createClient();
    holdResponses('GET /me');
    jest.useFakeTimers();

    const failure = httpClient.get('/me').catch(error => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ status: 0, code: 'timeout' });
  });

  it('is cancelled by its own signal', async () => {
    const { httpClient } = await createClient();
    const controller = new AbortController();

    const request = httpClient.get('/me', { signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toMatchObject({ isCancelled: true });
  });

  it('is cancelled when the session ends', async () => {
    const { httpClient, getRequests, holdResponses } = await createClient();
    holdResponses('GET /me');
    const failure = httpClient.get('/me').catch(error => error);
    await waitFor(() => expect(getRequests('GET /me')).toHaveLength(1));

    await httpClient.session.end();

    expect(await failure).toMatchObject({ isCancelled: true });
  });
});

describe('with an expired access token', () => {
  function createExpiredClient(options) {
    return createClient({ accessToken: EXPIRED_TOKEN, ...options });
  }

  it('shares one refresh among five requests and the socket', async () => {
    const { phone } = await createMember();
    const { httpClient, getRequests } = await createExpiredClient({ phone });
    const onEvent = jest.fn();
    const closeStream = openEventStream(
      { config: { apiUrl: APP_API_URL }, httpClient, WebSocket },
      { onEvent, onDisconnect: jest.fn() },
    );

    const users = await Promise.all(
      Array.from({ length: 5 }, () => httpClient.get('/me')),
    );
    await waitFor(() =>
      expect(onEvent).toHaveBeenCalledWith({ type: 'ready' }),
    ).finally(closeStream);

    expect(users.map(user => user.phone)).toEqual(Array(5).fill(phone));
    expect(getRequests(REFRESH_REQUEST)).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { httpClient, tokens, tokenStorage } = await createExpiredClient();

    await httpClient.get('/me');

    const storedTokens = await tokenStorage.loadTokens();
    expect(storedTokens.accessToken).toBe(
      await httpClient.session.getAccessToken(),
    );
    expect(storedTokens.refreshToken).not.toBe(tokens.refreshToken);
  });

  it('stays signed in when the refresh response is lost', async () => {
    const { httpClient, phone, dropResponses } = await createExpiredClient();
    const restoreResponses = dropResponses(REFRESH_REQUEST);
    await expect(httpClient.get('/me')).rejects.toMatchObject({
      code: 'network_error',
    });

    restoreResponses();

    expect(await httpClient.get('/me')).toMatchObject({ phone });
  });

  it('stays signed in when the refresh times out', async () => {
    const { httpClient, tokens, tokenStorage, holdResponses } =
      await createExpiredClient();
    holdResponses(REFRESH_REQUEST);
    jest.useFakeTimers();

    const failure = httpClient.session
      .refreshAccessToken(EXPIRED_TOKEN)
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
    expect(await tokenStorage.loadTokens()).toEqual(tokens);
  });

  it.each([
    [
      'the server is unavailable',
      { status: 503, body: { code: 'unavailable' } },
    ],
    ['a captive portal answers', { status: 401, body: '<html></html>' }],
  ])('stays signed in when %s', async (_, response) => {
    const { httpClient, tokens, tokenStorage, stubResponses } =
      await createExpiredClient();
    stubResponses(REFRESH_REQUEST, response);

    await expect(httpClient.get('/me')).rejects.toMatchObject({
      isRefusal: false,
    });

    expect(await tokenStorage.loadTokens()).toEqual(tokens);
  });

  it('deletes the tokens when the server refuses the refresh token', async () => {
    const { httpClient, tokens, tokenStorage } = await createExpiredClient();
    await revokeLogin(httpClient, tokens.refreshToken);

    await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(await tokenStorage.loadTokens()).toBeNull();
  });

  it('stores nothing from a refresh that finishes after sign-out', async () => {
    const { httpClient, tokenStorage, getRequests, holdResponses } =
      await createExpiredClient();
    const releaseResponses = holdResponses(REFRESH_REQUEST);
    const outcome = Promise.allSettled([httpClient.get('/me')]);
    await waitFor(() => expect(getRequests(REFRESH_REQUEST)).toHaveLength(1));

    await httpClient.session.end();
    releaseResponses();
    await outcome;

    expect(await tokenStorage.loadTokens()).toBeNull();
  });
});
