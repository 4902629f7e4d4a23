import { screen } from '@testing-library/react-native';

import { createCity, createMember } from '../../../../dev/testing/factories';
import {
  chooseCity,
  fetchSavedFirm,
  installBackButton,
  renderEditProfile,
  renderProfile,
  SAVE_REQUEST,
} from '../../../support/accountSteps';
import { fillFields, pressButton } from '../../../support/inputSteps';

const NEW_ADDRESS = { 'Address line': '7 Laxmi Road' };

it('saves a new address without a question and keeps the badge', async () => {
  const app = await renderEditProfile(await createMember());

  await fillFields(app, NEW_ADDRESS);
  await pressButton(app, 'Save changes');

  expect(await screen.findByText(/^7 Laxmi Road/)).toBeOnTheScreen();
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

it('saves nothing when the user declines a new verification', async () => {
  const app = await renderEditProfile(await createMember());
  await fillFields(app, { 'Firm name': 'Laxmi Medicals' });

  await pressButton(app, 'Save changes');
  await pressButton(app, 'Keep editing');

  expect(screen.getByLabelText('Firm name')).toHaveDisplayValue(
    'Laxmi Medicals',
  );
  expect(app.getRequests(SAVE_REQUEST)).toEqual([]);
});

it('retries a confirmed change of city without a second question', async () => {
  const member = await createMember();
  const city = await createCity();
  const app = await renderEditProfile(member);
  await chooseCity(app, city);
  const restoreRequests = app.failRequests(SAVE_REQUEST);
  await pressButton(app, 'Save changes');
  await pressButton(app, 'Save and verify again');
  await screen.findByText('Could not save your details');

  restoreRequests();
  await pressButton(app, 'Retry');

  await screen.findByText('Pending');
  expect((await fetchSavedFirm(member)).cityId).toBe(city.id);
});

it('shows the reason of a rejection and resubmits the firm', async () => {
  const member = await createMember({ verification: 'rejected' });
  const app = await renderProfile(member);
  await screen.findByText('The licence has expired.');

  await pressButton(app, 'Edit and resubmit');
  await pressButton(app, 'Resubmit for verification');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('The licence has expired.')).toBeNull();
});

it('goes back without a question when nothing was edited', async () => {
  const app = await renderEditProfile(await createMember());

  await pressButton(app, 'Back');

  expect(await screen.findByText('My stock list')).toBeOnTheScreen();
});

it('discards edits after a confirmation', async () => {
  const app = await renderEditProfile(await createMember());
  await fillFields(app, NEW_ADDRESS);

  await pressButton(app, 'Back');
  await pressButton(app, 'Discard changes');

  expect(await screen.findByText(/^12 Market Lane/)).toBeOnTheScreen();
  expect(app.getRequests(SAVE_REQUEST)).toEqual([]);
});

it("asks before Android's back button discards edits", async () => {
  const pressBackButton = installBackButton();
  const app = await renderEditProfile(await createMember());
  await fillFields(app, NEW_ADDRESS);

  await pressBackButton();
  await pressButton(app, 'Keep editing');

  expect(screen.getByLabelText('Address line')).toHaveDisplayValue(
    '7 Laxmi Road',
  );
});
