import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { hideToast } from '../components/ToastHost';
import { selectIsRehydrated, signedIn, signedOut } from '../store/sessionSlice';
import { useServices } from './useServices';

/** Restores the login at launch, and erases the user's data when it ends. */
export function useSessionLifecycle() {
  const { httpClient, storage } = useServices();
  const dispatch = useDispatch();
  const isRehydrated = useSelector(selectIsRehydrated);

  useEffect(() => {
    if (!isRehydrated) {
      return;
    }

    function clearUserData() {
      hideToast();
      dispatch(signedOut());
      storage.clear();
    }

    // A background task can end the login while the app is closed, so a launch
    // without tokens clears the data too.
    httpClient.session
      .getTokens()
      .then(tokens => (tokens ? dispatch(signedIn()) : clearUserData()));
    return httpClient.session.subscribeToEnd(clearUserData);
  }, [dispatch, httpClient, isRehydrated, storage]);
}
