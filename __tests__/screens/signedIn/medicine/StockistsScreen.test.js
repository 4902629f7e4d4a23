import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDialer } from '../../../../dev/fakes/device';
import {
  createMedicine,
  createMember,
} from '../../../../dev/testing/factories';
import { runSql } from '../../../../dev/testing/runSql';
import { createDialer } from '../../../../src/services/dialer';
import { lightColors } from '../../../../src/styles/palettes';
import {
  createStockedMedicine,
  enterSearchText,
  openMedicine,
  openStockists,
} from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

it('shows the area, badge and listing age of a stockist', async () => {
  const { member, medicine } = await createStockedMedicine();

  await openStockists(await renderApp({ member }), medicine);

  expect(
    await screen.findByText('Wholesaler · Sadashiv Peth'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('Updated today')).toBeOnTheScreen();
});

it('shows a listing older than 30 days in the caution colour', async () => {
  const { member, medicine } = await createStockedMedicine();
  await runSql(
    "UPDATE stock_listings SET listed_at = listed_at - interval '31 days' WHERE medicine_id = %s",
    [medicine.id],
  );

  await openStockists(await renderApp({ member }), medicine);

  expect(await screen.findByText('Updated 1 month ago')).toHaveStyle({
    color: lightColors.caution,
  });
});

it('changes the city with the chip', async () => {
  const { medicine, stockist } = await createStockedMedicine();
  const member = await createMember();
  const app = await renderApp({ member });
  await openStockists(app, medicine);

  await pressButton(app, `City: ${member.city.name}`);
  await enterSearchText(app, stockist.city.name);
  await pressButton(app, `${stockist.city.name}, Maharashtra`);

  expect(await screen.findByText(stockist.firm.name)).toBeOnTheScreen();
});

it('leads from an empty list to the stockists of a substitute', async () => {
  const {
    member,
    medicine: substitute,
    stockist,
  } = await createStockedMedicine();
  const medicine = await createMedicine({
    composition: substitute.composition,
  });
  const app = await renderApp({ member });
  await openStockists(app, medicine);
  await screen.findByText(`No stockists listed in ${member.city.name}`);

  await app.user.press(await screen.findByText(substitute.name));

  expect(await screen.findByText(stockist.firm.name)).toBeOnTheScreen();
});

it('calls a stockist offline after only the medicine was opened', async () => {
  const { member, medicine, stockist } = await createStockedMedicine();
  const onlineApp = await renderApp({ member });
  await openMedicine(onlineApp, medicine);
  await waitFor(() =>
    expect(onlineApp.getStoredText()).toContain(stockist.firm.phone),
  );

  const app = await onlineApp.restart({ isOnline: false });
  await openStockists(app, medicine);
  await pressButton(app, `Call ${stockist.firm.name}`);

  expect(app.services.dialer.dialledNumbers).toEqual([stockist.firm.phone]);
});

describe('for an unverified firm', () => {
  const memberFields = { verification: 'pending' };

  it('spends one look-up on a medicine and its stockists', async () => {
    const { member, medicine, stockist } = await createStockedMedicine({
      memberFields,
    });
    const app = await renderApp({ member });

    await openStockists(app, medicine);
    await screen.findByText(stockist.firm.name);
    await app.setIsForeground(false);
    await app.setIsForeground(true);
    await pressButton(app, 'Back');

    expect(app.getRequests('GET /medicines/*/stockists')).toHaveLength(1);
  });

  it("shows the server's message when the look-ups are used up", async () => {
    const { member, medicine } = await createStockedMedicine({ memberFields });
    const app = await renderApp({ member });
    const body = { code: 'rate_limited', message: 'Try again tomorrow.' };
    app.stubResponses('GET /medicines/*/stockists', { status: 429, body });

    await openStockists(app, medicine);

    expect(await screen.findByText(body.message)).toBeOnTheScreen();
  });
});

describe('Call', () => {
  async function pressCall(dialer) {
    const { member, medicine, stockist } = await createStockedMedicine();
    const app = await renderApp({ member, dialer });
    await openStockists(app, medicine);
    await pressButton(app, `Call ${stockist.firm.name}`);
    return { app, phone: stockist.firm.phone };
  }

  it('opens the dialer although canOpenURL is false', async () => {
    const linking = { canOpenURL: async () => false, openURL: jest.fn() };

    const { phone } = await pressCall(createDialer(linking));

    expect(linking.openURL).toHaveBeenCalledWith(`tel:${phone}`);
    expect(screen.queryByRole('button', { name: 'Copy number' })).toBeNull();
  });

  it('copies the number on a device without telephony', async () => {
    const { app, phone } = await pressCall(
      createFakeDialer({ hasTelephony: false }),
    );

    await pressButton(app, 'Copy number');

    expect(app.services.clipboard.text).toBe(phone);
    expect(await screen.findByText('Number copied')).toBeOnTheScreen();
  });
});
