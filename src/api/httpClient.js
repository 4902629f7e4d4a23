import axios from 'axios';

import { convertToApiError } from './ApiError';
import { createLoginSession } from './loginSession';

const REQUEST_TIMEOUT_MS = 10_000;

/** Sends one request, which any of `signals` aborts. */
async function sendRequest(axiosInstance, config, signals) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signals.forEach(signal => signal.addEventListener('abort', abortRequest));
  if (signals.some(signal => signal.aborted)) {
    abortRequest();
  }
  try {
    const response = await axiosInstance.request({
      ...config,
      signal: controller.signal,
    });
    return response.data;
  } catch (error) {
    throw convertToApiError(error);
  } finally {
    signals.forEach(signal =>
      signal.removeEventListener('abort', abortRequest),
    );
  }
}

function addAuthorization(config, accessToken) {
  const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
  return accessToken ? { ...config, headers } : config;
}

/**
 * The methods take axios's arguments, resolve to the response body and reject
 * with an ApiError. Ending the session cancels every request in flight.
 */
export function createHttpClient({ apiUrl, tokenStorage }) {
  const axiosInstance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const session = createLoginSession({ tokenStorage, exchangeRefreshToken });

  function exchangeRefreshToken(refreshToken) {
    return sendRequest(
      axiosInstance,
      { method: 'post', url: '/auth/refresh', data: { refreshToken } },
      [session.getSignal()],
    );
  }

  async function sendAuthorizedRequest(method, url, data, options) {
    const config = { ...options, method, url, data };
    const signals = [session.getSignal(), config.signal].filter(Boolean);
    const sendWithToken = token =>
      sendRequest(axiosInstance, addAuthorization(config, token), signals);

    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== 401 || !accessToken) {
        throw error;
      }
      return sendWithToken(await session.refreshAccessToken(accessToken));
    }
  }

  return {
    get: (url, options) =>
      sendAuthorizedRequest('get', url, undefined, options),
    delete: (url, options) =>
      sendAuthorizedRequest('delete', url, undefined, options),
    post: (...args) => sendAuthorizedRequest('post', ...args),
    put: (...args) => sendAuthorizedRequest('put', ...args),
    patch: (...args) => sendAuthorizedRequest('patch', ...args),
    session,
  };
}
