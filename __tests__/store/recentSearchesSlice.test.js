import reduceRecentSearches, {
  searchRecorded,
} from '../../src/store/recentSearchesSlice';

it('moves a repeated search to the front, whatever its letter case', () => {
  expect(
    reduceRecentSearches(['Dolo', 'paracip'], searchRecorded('PARACIP')),
  ).toEqual(['PARACIP', 'Dolo']);
});

it('drops the oldest search beyond eight', () => {
  const searchTexts = ['8', '7', '6', '5', '4', '3', '2', '1'];

  expect(reduceRecentSearches(searchTexts, searchRecorded('9'))).toEqual([
    '9',
    ...searchTexts.slice(0, 7),
  ]);
});
