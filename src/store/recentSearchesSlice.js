import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCH_COUNT = 8;

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [],
  reducers: {
    searchRecorded(searchTexts, { payload: searchText }) {
      const otherTexts = searchTexts.filter(
        text => text.toLowerCase() !== searchText.toLowerCase(),
      );
      return [searchText, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared: () => [],
  },
});

export const { searchRecorded, recentSearchesCleared } =
  recentSearchesSlice.actions;
export const selectRecentSearches = recentSearchesSlice.selectSlice;
export default recentSearchesSlice.reducer;
