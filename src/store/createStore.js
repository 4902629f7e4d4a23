import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';

import drafts from './draftsSlice';
import recentSearches from './recentSearchesSlice';
import session, { selectSessionStatus, signedOut } from './sessionSlice';

const PERSISTED_SLICES = ['drafts', 'recentSearches'];

const reduceSlices = combineReducers({ session, drafts, recentSearches });

// The user's slices stay empty for as long as nobody is signed in, so a screen
// that saves its draft while it unmounts leaves nothing for the next user.
function reduceRoot(state, action) {
  const nextState = reduceSlices(state, action);
  return selectSessionStatus(nextState) === 'signedOut'
    ? reduceSlices({ session: nextState.session }, signedOut())
    : nextState;
}

export function createStore(storage) {
  return configureStore({
    reducer: rememberReducer(reduceRoot),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(rememberEnhancer(storage, PERSISTED_SLICES)),
  });
}
