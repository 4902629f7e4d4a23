import { waitFor } from '@testing-library/react-native';

import { createFakeStorage } from '../../dev/fakes/storage';
import { createStore } from '../../src/store/createStore';
import { draftChanged, POST_DRAFT_ID } from '../../src/store/draftsSlice';
import { searchRecorded } from '../../src/store/recentSearchesSlice';
import {
  selectIsRehydrated,
  signedIn,
  signedOut,
} from '../../src/store/sessionSlice';

async function createSignedInStore(storage = createFakeStorage()) {
  const store = createStore(storage);
  await waitFor(() => expect(selectIsRehydrated(store.getState())).toBe(true));
  store.dispatch(signedIn());
  return store;
}

function enterUserData(store) {
  store.dispatch(
    draftChanged(POST_DRAFT_ID, { text: 'Need insulin', tag: null }),
  );
  store.dispatch(searchRecorded('pantavel'));
}

it('restores drafts and recent searches', async () => {
  const storage = createFakeStorage();
  const store = await createSignedInStore(storage);
  enterUserData(store);
  await waitFor(() =>
    expect(JSON.stringify(storage.entries)).toContain('pantavel'),
  );

  const restoredStore = await createSignedInStore(storage);

  expect(restoredStore.getState()).toEqual(store.getState());
});

it('gives the next user an empty state', async () => {
  const store = await createSignedInStore();
  const emptyState = store.getState();
  enterUserData(store);

  store.dispatch(signedOut());
  store.dispatch(signedIn());

  expect(store.getState()).toEqual(emptyState);
});

it('ignores a draft that is saved after sign-out', async () => {
  const store = await createSignedInStore();
  store.dispatch(signedOut());

  enterUserData(store);

  expect(store.getState().drafts).toEqual({});
});
