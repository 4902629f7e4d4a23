import { calculateSavingPercent } from '../../src/utils/calculateSavingPercent';

const TABLET_PRICE = { paise: 1180, unit: 'tablet' };

it.each([
  [620, 47],
  [1180, 0],
  [1240, -5],
  [1, 99],
])(
  'rates %d paise against 1180 as a saving of %d percent',
  (paise, expected) => {
    expect(
      calculateSavingPercent(TABLET_PRICE, { paise, unit: 'tablet' }),
    ).toBe(expected);
  },
);

it.each([
  ['the units differ', TABLET_PRICE, { paise: 100, unit: 'ml' }],
  ['the substitute has no unit price', TABLET_PRICE, null],
  ['the original has no unit price', null, TABLET_PRICE],
  [
    'the original unit price is zero',
    { paise: 0, unit: 'tablet' },
    TABLET_PRICE,
  ],
])('returns null when %s', (_condition, originalPrice, substitutePrice) => {
  expect(calculateSavingPercent(originalPrice, substitutePrice)).toBeNull();
});
