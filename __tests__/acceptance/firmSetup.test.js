import { screen } from '@testing-library/react-native';

import {
  fetchSavedFirm,
  renderFilledFirmSetup,
  SAVE_REQUEST,
} from '../support/accountSteps';
import { pressButton } from '../support/inputSteps';

it('shows "Licence number required" and saves nothing without a licence number', async () => {
  const { app, member } = await renderFilledFirmSetup({
    'Drug licence number': '',
  });

  await pressButton(app, 'Submit for verification');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Licence number required',
  );
  expect(app.getRequests(SAVE_REQUEST)).toEqual([]);
  expect(await fetchSavedFirm(member)).toBeNull();
});
