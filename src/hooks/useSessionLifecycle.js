import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { hideToast } from '../components/ToastHost';
import {
  restoreFailed,
  selectIsRehydrated,
  signedIn,
  signedOut,
} from '../store/sessionSlice';
import { useServices } from './useServices';

function useClearUserData() {
  const { storage } = useServices();
  const dispatch = useDispatch();

  return useCallback(() => {
    hideToast();
    dispatch(signedOut());
    storage.clear();
  }, [dispatch, storage]);
}

/**
 * Returns a function that sets the session status from the stored tokens. If they
 * cannot be read, it erases nothing and calls `onError`.
 */
export function useRestoreLogin() {
  const { httpClient } = useServices();
  const dispatch = useDispatch();
  const clearUserData = useClearUserData();

  return useCallback(
    ({ onError }) =>
      httpClient.session.getTokens().then(
        // A background task can end the login while the app is closed, so a
        // launch without tokens clears the data too.
        tokens => (tokens ? dispatch(signedIn()) : clearUserData()),
        onError,
      ),
    [clearUserData, dispatch, httpClient],
  );
}

/** Restores the login at launch, and erases the user's data when it ends. */
export function useSessionLifecycle() {
  const { httpClient } = useServices();
  const dispatch = useDispatch();
  const isRehydrated = useSelector(selectIsRehydrated);
  const clearUserData = useClearUserData();
  const restoreLogin = useRestoreLogin();

  useEffect(() => {
    if (!isRehydrated) {
      return;
    }
    restoreLogin({ onError: () => dispatch(restoreFailed()) });
    return httpClient.session.subscribeToEnd(clearUserData);
  }, [clearUserData, dispatch, httpClient, isRehydrated, restoreLogin]);
}
