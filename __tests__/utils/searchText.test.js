import {
  isSearchable,
  matchesSearchText,
  normalizeSearchText,
  splitByMatches,
} from '../../src/utils/searchText';

function bracketMatches(text, searchText) {
  return splitByMatches(text, searchText)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('normalizeSearchText', () => {
  it('collapses whitespace and line breaks', () => {
    expect(normalizeSearchText('  PARACIP\n 500 ')).toBe('PARACIP 500');
  });

  it('truncates to 100 code points', () => {
    expect(normalizeSearchText('💊'.repeat(101))).toBe('💊'.repeat(100));
  });
});

describe('isSearchable', () => {
  it.each([
    ['d', false],
    ['💊', false],
    ['do', true],
  ])('for %p is %p', (searchText, expected) => {
    expect(isSearchable(searchText)).toBe(expected);
  });
});

describe('matchesSearchText', () => {
  it.each([
    ['dolo650', true],
    ['650 DO', true],
    ['dolo 500', false],
    ['olo', false],
    ['%%', false],
  ])('for %p in "Dolo 650 Tablet" is %p', (searchText, expected) => {
    expect(matchesSearchText('Dolo 650 Tablet', searchText)).toBe(expected);
  });
});

describe('splitByMatches', () => {
  it.each([
    ['Pantavel 40', 'panta', '[Panta]vel 40'],
    ['Pantavel 40', 'pan 40', '[Pan]tavel [40]'],
    ['Dolo 650 Tablet', 'DOLO650', '[Dolo 650] Tablet'],
    ['Zerodol-SP Tablet', 'zerodol sp', '[Zerodol-SP] Tablet'],
    ['Thyronorm 12.5', '5', 'Thyronorm 12.5'],
    ['Zolpanor 40', 'pan', 'Zolpanor 40'],
    ['Pan 40', '.*(', 'Pan 40'],
  ])('marks %p for %p as %p', (text, searchText, expected) => {
    expect(bracketMatches(text, searchText)).toBe(expected);
  });
});
