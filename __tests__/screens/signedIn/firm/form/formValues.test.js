import { buildFormErrors } from '../../../../../src/screens/signedIn/firm/form/formValues';

const VALUES = {
  firm: { licenceNumbers: [{ text: '' }, { text: '20B-12345' }] },
};

it("assigns a licence's error to its row when a blank row precedes it", () => {
  const errors = buildFormErrors(
    { 'firm.licenceNumbers.0': 'Refused' },
    VALUES,
  );

  expect(errors.firm.licenceNumbers[1].text.message).toBe('Refused');
});

it('assigns the error of cityId to the city field', () => {
  const errors = buildFormErrors({ 'firm.cityId': 'Refused' }, VALUES);

  expect(errors.firm.city.message).toBe('Refused');
});
