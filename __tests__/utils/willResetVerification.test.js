import { willResetVerification } from '../../src/utils/willResetVerification';

const FIRM = {
  verification: 'verified',
  name: 'Mula Valley Pharma',
  type: 'wholesaler',
  cityId: 'pune',
  address: '12 Market Lane',
  licenceNumbers: ['20B-12345', '21B-12346'],
};

it.each([
  { name: 'Mutha Valley Pharma' },
  { type: 'retailer' },
  { cityId: 'nashik' },
  { licenceNumbers: ['20B-12345'] },
  { licenceNumbers: ['20B-12345', '21B-99999'] },
])('is true for the change %j', change => {
  expect(willResetVerification(FIRM, { ...FIRM, ...change })).toBe(true);
});

it.each([
  { address: '14 Market Lane' },
  { name: ' MULA  valleyPharma' },
  { licenceNumbers: ['21B-12346', '20B12345'] },
  { licenceNumbers: ['20B-12345', '21B-12346', '20B-12345'] },
])('is false for the change %j', change => {
  expect(willResetVerification(FIRM, { ...FIRM, ...change })).toBe(false);
});

it('is false for a firm that is not verified', () => {
  const pendingFirm = { ...FIRM, verification: 'pending' };

  expect(willResetVerification(pendingFirm, { ...FIRM, type: 'other' })).toBe(
    false,
  );
});
