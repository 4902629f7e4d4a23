import { screen } from '@testing-library/react-native';

import {
  fetchSavedFirm,
  renderFilledFirmSetup,
  renderFirmSetup,
} from '../../../../support/accountSteps';
import { fillFields, pressButton } from '../../../../support/inputSteps';

const LICENCE_LABEL = 'Drug licence number';
const THREE_LICENCES = '20b 12345, 21b 12346, 20g 12347';

function getRowTexts() {
  return screen
    .getAllByLabelText(/^Drug licence number/)
    .map(input => input.props.value);
}

it('fills one row for each number of a pasted list, up to the limit', async () => {
  const { app } = await renderFirmSetup();

  await fillFields(app, { [LICENCE_LABEL]: THREE_LICENCES });

  expect(getRowTexts()).toEqual(['20B-12345', '21B-12346', '20G-12347']);
  expect(screen.queryByText('Add another licence')).toBeNull();
});

it('splits a typed list only after the last character', async () => {
  const { app } = await renderFirmSetup();

  await app.user.type(screen.getByLabelText(LICENCE_LABEL), '20b 123, 21b 124');

  expect(getRowTexts()).toEqual(['20B-123', '21B-124']);
});

it('keeps a list of four numbers and names the limit', async () => {
  const fourLicences = `${THREE_LICENCES}, 21c 12348`;
  const { app } = await renderFirmSetup();
  await fillFields(app, { [LICENCE_LABEL]: fourLicences });

  await pressButton(app, 'Submit for verification');

  await screen.findByText('Enter at most 3 licence numbers');
  expect(getRowTexts()).toEqual([fourLicences]);
});

it('saves neither a removed row nor a blank one', async () => {
  const { app, member } = await renderFilledFirmSetup({
    [LICENCE_LABEL]: THREE_LICENCES,
  });

  await pressButton(app, 'Remove licence 2');
  await pressButton(app, 'Add another licence');
  await pressButton(app, 'Submit for verification');

  await screen.findByRole('tab', { name: 'Search' });
  const { licenceNumbers } = await fetchSavedFirm(member);
  expect(licenceNumbers).toEqual(['20B-12345', '20G-12347']);
});

it('clears "Licence number required" when another row is filled', async () => {
  const { app } = await renderFirmSetup();
  await pressButton(app, 'Add another licence');
  await pressButton(app, 'Submit for verification');
  await screen.findByText('Licence number required');

  await fillFields(app, { 'Drug licence number 2': '21B-12346' });

  expect(screen.queryByText('Licence number required')).toBeNull();
});
