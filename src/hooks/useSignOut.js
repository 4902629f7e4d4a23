import { useCallback } from 'react';

import { revokeLogin } from '../api/auth';
import { useHttpClient } from './useHttpClient';

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut() {
  const httpClient = useHttpClient();

  return useCallback(async () => {
    // Unreadable tokens cannot be revoked, and must not prevent the sign-out.
    const tokens = await httpClient.session.getTokens().catch(() => null);
    await httpClient.session.end();
    if (tokens) {
      // If this fails, the discarded tokens expire on the server.
      revokeLogin(httpClient, tokens.refreshToken).catch(() => {});
    }
  }, [httpClient]);
}
