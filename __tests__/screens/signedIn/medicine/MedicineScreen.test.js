import { screen } from '@testing-library/react-native';

import {
  addStock,
  createMedicine,
  createMember,
  generateName,
} from '../../../../dev/testing/factories';
import { openMedicine } from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

const PRESCRIPTION_NOTICE =
  'Prescription medicine. Supply only what is prescribed.';

async function renderMedicine(medicine, memberFields) {
  const app = await renderApp({ member: await createMember(memberFields) });
  await openMedicine(app, medicine);
  return app;
}

function createSubstitute({ composition, company }, fields) {
  return createMedicine({ composition, company, ...fields });
}

it('shows the company, pack, prices, composition and advice notice', async () => {
  const medicine = await createMedicine({ mrpPaise: 11800 });

  await renderMedicine(medicine);

  for (const text of [
    medicine.company.name,
    medicine.composition,
    'Strip of 10 tablets',
    '₹118.00',
    '₹11.80',
    /^MRP · updated \d+ \w{3} \d{4}$/,
    'Trade information only, not medical advice.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the tag and notice of a scheduled medicine', async () => {
  await renderMedicine(await createMedicine({ schedule: 'H1' }));

  expect(screen.getByText('Schedule H1')).toBeOnTheScreen();
  expect(screen.getByText(PRESCRIPTION_NOTICE)).toBeOnTheScreen();
});

it('shows no tag for a medicine without a schedule', async () => {
  await renderMedicine(await createMedicine());

  expect(screen.queryByText(/Schedule|OTC/)).toBeNull();
  expect(screen.queryByText(PRESCRIPTION_NOTICE)).toBeNull();
});

it('warns that a composition without a strength may be incomplete', async () => {
  await renderMedicine(
    await createMedicine({ composition: 'Glimepiride (NA)' }),
  );

  expect(
    screen.getByText('The composition may be incomplete'),
  ).toBeOnTheScreen();
});

it('compares a substitute by unit price, not by MRP', async () => {
  const medicine = await createMedicine({ mrpPaise: 5000 });
  await createSubstitute(medicine, {
    mrpPaise: 6000,
    pack: 'Strip of 15 tablets',
  });

  await renderMedicine(medicine);

  expect(screen.getByText('₹4.00 / tablet')).toBeOnTheScreen();
  expect(screen.getByText('20% less per tablet')).toBeOnTheScreen();
});

it('shows how many stockists in the city list a substitute', async () => {
  const medicine = await createMedicine();
  const stockist = await createMember({ type: 'wholesaler' });
  await addStock(stockist, [await createSubstitute(medicine)]);

  await renderMedicine(medicine, { city: stockist.city });

  expect(
    screen.getByText(`1 stockist in ${stockist.city.name}`),
  ).toBeOnTheScreen();
});

it('keeps other forms collapsed until they are requested', async () => {
  const medicine = await createMedicine();
  const injection = await createSubstitute(medicine, {
    name: `${generateName()} Injection`,
    pack: 'Vial of 1 injection',
  });
  const app = await renderMedicine(medicine);
  expect(screen.queryByText(injection.name)).toBeNull();

  await pressButton(app, 'Same composition, other forms');

  expect(await screen.findByText(injection.name)).toBeOnTheScreen();
});

it('opens a substitute', async () => {
  const medicine = await createMedicine();
  const substitute = await createSubstitute(medicine);
  const app = await renderMedicine(medicine);

  await app.user.press(screen.getByText(substitute.name));

  expect(
    await screen.findByRole('heading', { name: substitute.name }),
  ).toBeOnTheScreen();
});
