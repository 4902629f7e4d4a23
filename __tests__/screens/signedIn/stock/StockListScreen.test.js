import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createMedicine } from '../../../../dev/testing/factories';
import { runSql } from '../../../../dev/testing/runSql';
import { fetchListedNames } from '../../../../dev/testing/stockFactories';
import { pressButton } from '../../../support/inputSteps';
import { renderStockList } from '../../../support/stockSteps';

let medicine;

beforeAll(async () => {
  medicine = await createMedicine();
});

it('adds a medicine with the search picker', async () => {
  const { app, member } = await renderStockList();

  await pressButton(app, 'Add medicine');
  await app.user.paste(
    screen.getByRole('searchbox', { name: 'Search by medicine name' }),
    medicine.name,
  );
  await app.user.press(
    await screen.findByRole('radio', { name: medicine.name }),
  );
  await pressButton(app, `Add ${medicine.name}`);

  expect(
    await screen.findByRole('heading', { name: '1 medicine' }),
  ).toBeOnTheScreen();
  expect(await fetchListedNames(member)).toEqual([medicine.name]);
});

it('closes the keyboard before the picker opens', async () => {
  const { app } = await renderStockList();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(app, 'Add medicine');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('removes a medicine', async () => {
  const { app, member } = await renderStockList({ medicines: [medicine] });

  await pressButton(app, `Remove ${medicine.name}`);

  expect(await screen.findByText('No medicines listed yet')).toBeOnTheScreen();
  expect(await fetchListedNames(member)).toEqual([]);
});

it('undoes a removal', async () => {
  const { app, member } = await renderStockList({ medicines: [medicine] });
  await pressButton(app, `Remove ${medicine.name}`);

  await pressButton(app, 'Undo');

  await screen.findByText(`${medicine.name} added`);
  expect(await fetchListedNames(member)).toEqual([medicine.name]);
});

it('keeps a medicine whose removal fails', async () => {
  const { app } = await renderStockList({ medicines: [medicine] });
  app.failRequests('PATCH /me/stock');

  await pressButton(app, `Remove ${medicine.name}`);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(medicine.name)).toBeOnTheScreen();
});

it('searches the list', async () => {
  const { app } = await renderStockList({ medicines: [medicine] });

  await app.user.paste(
    await screen.findByRole('searchbox', { name: 'Search your stock list' }),
    'xyz',
  );

  expect(await screen.findByText('Not in your stock list')).toBeOnTheScreen();
});

it('confirms the whole list as current', async () => {
  const { app, member } = await renderStockList({ medicines: [medicine] });
  await runSql(
    "UPDATE stock_listings SET listed_at = listed_at - interval '5 days' WHERE firm_id = %s",
    [member.firm.id],
  );
  await app.setIsForeground(false);
  await app.setIsForeground(true);
  await screen.findByText(/updated 5 days ago/);

  await pressButton(app, 'Confirm the whole list as current');

  expect(
    await screen.findByText(`${medicine.company.name} · updated today`),
  ).toBeOnTheScreen();
});

it.each([
  [{ type: 'retailer' }, /^Only verified wholesalers and distributors/],
  [{ verification: 'pending' }, /once your licence is verified/],
])(
  'tells the firm %j that its list is invisible',
  async (memberFields, expectedText) => {
    await renderStockList({ memberFields });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
