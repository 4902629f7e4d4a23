import { screen, waitFor } from '@testing-library/react-native';

import {
  createMedicine,
  createMember,
} from '../../../../dev/testing/factories';
import { enterSearchText, openMedicine } from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

async function renderSearch(memberFields) {
  return renderApp({ member: await createMember(memberFields) });
}

function getSearchedTexts(app) {
  return app.getRequests('GET /medicines').map(request => request.query.q);
}

it('shows the name, strength, form, salts, company and MRP of a result', async () => {
  const medicine = await createMedicine({ mrpPaise: 11800 });
  const app = await renderSearch();

  await enterSearchText(app, medicine.name);

  const row = await screen.findByRole('button', {
    name: new RegExp(medicine.name),
  });
  for (const text of [
    '40 mg tablet',
    medicine.composition,
    medicine.company.name,
    '₹118.00',
  ]) {
    expect(row).toHaveTextContent(text, { exact: false });
  }
});

it('puts an approximate match under "Did you mean"', async () => {
  const app = await renderSearch();

  await enterSearchText(app, 'pantavle 40');

  expect(
    await screen.findByRole('heading', { name: 'Did you mean' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Pantavel 40')).toBeOnTheScreen();
});

it('says when no medicines match', async () => {
  const app = await renderSearch();

  await enterSearchText(app, 'HOT WATER BAG');

  expect(await screen.findByText('No medicines match')).toBeOnTheScreen();
});

it('keeps the results for "dolo" when the response to "do" arrives later', async () => {
  await createMedicine({ name: 'Dolo 650 Tablet' });
  await createMedicine({ name: 'Domstal 10 Tablet' });
  const app = await renderSearch();
  const releaseEarlierResponse = app.holdResponses(/q=do$/);
  await enterSearchText(app, 'do');
  await waitFor(() => expect(getSearchedTexts(app)).toEqual(['do']));
  await enterSearchText(app, 'dolo');
  await screen.findByText('Dolo 650 Tablet');

  releaseEarlierResponse();
  await app.openTab('Search');

  expect(screen.getByText('Dolo 650 Tablet')).toBeOnTheScreen();
  expect(screen.queryByText('Domstal 10 Tablet')).toBeNull();
});

it('hides the previous results while a different name loads', async () => {
  const app = await renderSearch();
  await enterSearchText(app, 'pantavel');
  await screen.findByText('Pantavel 40');
  app.holdResponses('GET /medicines');

  await enterSearchText(app, 'paracip');

  await screen.findByRole('heading', { name: 'Searching…' });
  expect(screen.queryByText('Pantavel 40')).toBeNull();
});

it('repeats a failed search on request', async () => {
  const app = await renderSearch();
  const restoreRequests = app.failRequests('GET /medicines');
  await enterSearchText(app, 'pantavel');
  await screen.findByText('Could not load this');

  restoreRequests();
  await pressButton(app, 'Try again');

  expect(await screen.findByText('Pantavel 40')).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function renderWithRecentSearch() {
    const app = await renderSearch();
    await openMedicine(app, { name: 'Pantavel 40' });
    await pressButton(app, 'Back');
    await pressButton(app, 'Clear text');
    return app;
  }

  it('searches again for a medicine that was opened', async () => {
    const app = await renderWithRecentSearch();

    await pressButton(app, 'Pantavel 40');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Pantavel 40');
  });

  it('can be cleared', async () => {
    const app = await renderWithRecentSearch();

    await pressButton(app, 'Clear recent searches');

    expect(screen.queryByText('Pantavel 40')).toBeNull();
  });
});

it.each([
  ['pending', 'We are checking your licence'],
  ['rejected', 'The licence has expired.'],
])('explains a %s licence in a banner', async (verification, expectedText) => {
  await renderSearch({ verification });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
