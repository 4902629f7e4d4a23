import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', isRehydrated: false },
  reducers: {
    signedIn(state) {
      state.status = 'signedIn';
    },
    signedOut(state) {
      state.status = 'signedOut';
    },
    restoreFailed(state) {
      state.status = 'restoreFailed';
    },
  },
  extraReducers: builder => {
    builder.addCase(REMEMBER_REHYDRATED, state => {
      state.isRehydrated = true;
    });
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsRehydrated: state => state.isRehydrated,
  },
});

export const { signedIn, signedOut, restoreFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectIsRehydrated } =
  sessionSlice.selectors;
export default sessionSlice.reducer;
