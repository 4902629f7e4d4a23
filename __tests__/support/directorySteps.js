import { screen } from '@testing-library/react-native';

import {
  addStock,
  createMedicine,
  createMember,
} from '../../dev/testing/factories';
import { pressButton } from './inputSteps';

/** A member, and a wholesaler in the same city who lists `medicine`. */
export async function createStockedMedicine({
  memberFields,
  medicineFields,
} = {}) {
  const member = await createMember(memberFields);
  const medicine = await createMedicine(medicineFields);
  const stockist = await createMember({
    city: member.city,
    type: 'wholesaler',
  });
  await addStock(stockist, [medicine]);
  return { member, medicine, stockist };
}

export async function enterSearchText(app, text) {
  await app.user.paste(await screen.findByRole('searchbox'), text);
}

export async function openMedicine(app, medicine) {
  await enterSearchText(app, medicine.name);
  await screen.findByRole('heading', { name: /^(Results for|Saved results)/ });
  await app.user.press(screen.getByText(medicine.name));
  await screen.findByRole('heading', { name: medicine.name });
}

export async function openStockists(app, medicine) {
  await openMedicine(app, medicine);
  await pressButton(app, 'Stockists');
}
