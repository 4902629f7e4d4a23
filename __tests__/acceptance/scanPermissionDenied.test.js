import { screen } from '@testing-library/react-native';

import { createFakeCamera } from '../../dev/fakes/camera';
import { createMember } from '../../dev/testing/factories';
import { renderApp } from '../support/renderApp';

it('explains a denied camera permission and offers settings or typing', async () => {
  const camera = createFakeCamera({ permission: 'denied' });
  const { openTab } = await renderApp({ member: await createMember(), camera });

  await openTab('Scan');

  expect(
    await screen.findByText(/needs the camera to read the name/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Type instead' })).toBeEnabled();
});
