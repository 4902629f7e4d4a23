import { createCancellationError } from './ApiError';

/** @import * as Schema from './schema' */

/**
 * Owns the tokens of the signed-in user. It lives outside React, so that
 * requests, the event stream and background tasks share one refresh.
 */
export function createLoginSession({ tokenStorage, exchangeRefreshToken }) {
  const endListeners = new Set();
  let abortController = new AbortController();
  let tokensPromise = null;
  let pendingRefresh = null;

  /**
   * Rejects when the keychain cannot be read, and reads it again on the next call.
   * @returns {Promise<Schema.TokensOutput | null>}
   */
  function getTokens() {
    tokensPromise ??= tokenStorage.loadTokens().catch(error => {
      tokensPromise = null;
      throw error;
    });
    return tokensPromise;
  }

  async function getAccessToken() {
    const tokens = await getTokens();
    return tokens?.accessToken ?? null;
  }

  async function saveTokens(tokens) {
    tokensPromise = Promise.resolve(tokens);
    await tokenStorage.saveTokens(tokens);
  }

  async function end() {
    abortController.abort();
    abortController = new AbortController();
    tokensPromise = Promise.resolve(null);
    endListeners.forEach(listener => listener());
    await tokenStorage.clearTokens();
  }

  async function rotateTokens(refreshToken) {
    try {
      const tokens = await exchangeRefreshToken(refreshToken);
      await saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error.isRefusal && error.status === 401) {
        await end();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Resolves to an access token that is newer than `rejectedAccessToken`. */
  async function refreshAccessToken(rejectedAccessToken) {
    const tokens = await getTokens();
    if (!tokens) {
      throw createCancellationError();
    }
    if (tokens.accessToken !== rejectedAccessToken) {
      return tokens.accessToken;
    }
    pendingRefresh ??= rotateTokens(tokens.refreshToken);
    return pendingRefresh;
  }

  function subscribeToEnd(listener) {
    endListeners.add(listener);
    return () => endListeners.delete(listener);
  }

  return {
    start: saveTokens,
    end,
    subscribeToEnd,
    /** Returns the signal that aborts when the current login ends. */
    getSignal: () => abortController.signal,
    getTokens,
    getAccessToken,
    refreshAccessToken,
  };
}
