import { screen } from '@testing-library/react-native';

import { createMember } from '../../dev/testing/factories';
import { renderFeed } from '../support/feedSteps';
import { pressButton } from '../support/inputSteps';

it('disables Compose while offline', async () => {
  const app = await renderFeed(await createMember());
  await app.setIsOnline(false);

  await pressButton(app, 'New post');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByLabelText('Your update')).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
