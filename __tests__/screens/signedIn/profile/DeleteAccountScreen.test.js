import { screen } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import { renderProfile, submitDeletion } from '../../../support/accountSteps';
import { fillFields, pressButton } from '../../../support/inputSteps';

async function renderFailedDeletion() {
  const app = await renderProfile(await createMember());
  const restoreRequests = app.failRequests('DELETE /me');
  await submitDeletion(app);
  await screen.findByText('Could not delete your account');
  restoreRequests();
  return app;
}

it('disables deletion until the whole word is typed', async () => {
  const app = await renderProfile(await createMember());
  await pressButton(app, 'Delete account');

  await fillFields(app, { 'Type DELETE to confirm': 'DELET' });

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

it('deletes the account on Retry after a failure', async () => {
  const app = await renderFailedDeletion();

  await pressButton(app, 'Retry');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('withdraws Retry when the user keeps the account', async () => {
  const app = await renderFailedDeletion();

  await pressButton(app, 'Keep my account');

  await screen.findByText('My stock list');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
