import { screen } from '@testing-library/react-native';

import { blockFirm, fetchBlockedFirms } from '../../../../src/api/blockedFirms';
import { deleteAccount } from '../../../../src/api/me';
import {
  createStockedMedicine,
  openStockists,
} from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

async function renderStockistList() {
  const { member, medicine, stockist } = await createStockedMedicine();
  const app = await renderApp({ member });
  await openStockists(app, medicine);
  await screen.findByText(stockist.firm.name);
  return { app, member, stockist };
}

async function fetchBlockedFirmIds(member) {
  const { items } = await fetchBlockedFirms(member.httpClient);
  return items.map(firm => firm.id);
}

it('shows the address of a stockist and calls it', async () => {
  const { app, stockist } = await renderStockistList();

  await pressButton(app, stockist.firm.name);
  await screen.findByText('12 Market Lane, Sadashiv Peth');
  await pressButton(app, `Call ${stockist.firm.name}`);

  expect(app.services.dialer.dialledNumbers).toEqual([stockist.firm.phone]);
});

it('blocks a firm after confirmation', async () => {
  const { app, member, stockist } = await renderStockistList();
  await pressButton(app, stockist.firm.name);

  await pressButton(app, 'Block this firm');
  await pressButton(app, 'Block');

  expect(
    await screen.findByText('You have blocked this firm'),
  ).toBeOnTheScreen();
  expect(await fetchBlockedFirmIds(member)).toEqual([stockist.firm.id]);
});

it('unblocks a blocked firm', async () => {
  const { app, member, stockist } = await renderStockistList();
  await blockFirm(member.httpClient, stockist.firm.id);
  await pressButton(app, stockist.firm.name);

  await pressButton(app, 'Unblock');

  expect(await screen.findByText('Block this firm')).toBeOnTheScreen();
  expect(await fetchBlockedFirmIds(member)).toEqual([]);
});

it("offers neither Call nor Block on the user's own firm", async () => {
  const { medicine, stockist } = await createStockedMedicine();
  const app = await renderApp({ member: stockist });
  await openStockists(app, medicine);

  await pressButton(app, stockist.firm.name);

  await screen.findByRole('heading', { name: stockist.firm.name });
  expect(screen.queryByRole('button', { name: /^(Call|Block)/ })).toBeNull();
});

it('says when the firm has been deleted', async () => {
  const { app, stockist } = await renderStockistList();
  await deleteAccount(stockist.httpClient);

  await pressButton(app, stockist.firm.name);

  expect(
    await screen.findByText('This firm is no longer listed'),
  ).toBeOnTheScreen();
});
