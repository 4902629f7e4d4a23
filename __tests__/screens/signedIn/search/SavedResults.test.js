import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import { enterSearchText } from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

async function renderWithSavedResults() {
  const app = await renderApp({ member: await createMember() });
  await enterSearchText(app, 'panta');
  await screen.findByText('Pantavel 40');
  return app;
}

it('shows the latest results and the offline bar after an offline cold start', async () => {
  const app = await renderWithSavedResults();
  await waitFor(() => expect(app.getStoredText()).toContain('Pantavel 40'));

  await app.restart({ isOnline: false });

  expect(await screen.findByText('Pantavel 40')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(/^From \w+, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
});

it('filters the saved results by a text that was never searched', async () => {
  const app = await renderWithSavedResults();
  await app.setIsOnline(false);

  await enterSearchText(app, 'pantaniq');

  await waitFor(() => expect(screen.queryByText('Pantavel 40')).toBeNull());
  expect(screen.getByText('Pantaniq 40')).toBeOnTheScreen();
});

it('says when the saved results do not match the text', async () => {
  const app = await renderWithSavedResults();
  await app.setIsOnline(false);

  await enterSearchText(app, 'paracip');

  expect(
    await screen.findByText('Nothing saved matches “paracip”'),
  ).toBeOnTheScreen();
});

it('completes the search when the connection returns', async () => {
  const app = await renderWithSavedResults();
  await app.setIsOnline(false);
  await enterSearchText(app, 'paracip');
  await screen.findByText(/^Nothing saved/);

  await app.setIsOnline(true);

  expect(await screen.findByText('Paracip 500 Tablet')).toBeOnTheScreen();
});

it('falls back to saved results when the server is unreachable', async () => {
  const app = await renderWithSavedResults();
  app.failRequests('GET /medicines');

  await enterSearchText(app, 'pantavel');

  expect(await screen.findByText('Could not reach Dawakosh')).toBeOnTheScreen();
  expect(screen.getByText('Pantavel 40')).toBeOnTheScreen();
});

it('answers Retry while the device is still offline', async () => {
  const app = await renderWithSavedResults();
  await app.setIsOnline(false);

  await pressButton(app, 'Retry');

  expect(await screen.findByText('Still no connection')).toBeOnTheScreen();
});
