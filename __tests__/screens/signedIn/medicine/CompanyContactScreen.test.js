import { screen, waitFor } from '@testing-library/react-native';

import {
  createCompany,
  createMedicine,
  createMember,
} from '../../../../dev/testing/factories';
import {
  createStockedMedicine,
  openMedicine,
} from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

const CONTACT = { role: 'Trade enquiries', phone: '18001234567' };

async function renderMedicineWithContacts(contacts) {
  const medicine = await createMedicine({
    company: await createCompany({ contacts }),
  });
  const app = await renderApp({ member: await createMember() });
  await openMedicine(app, medicine);
  return app;
}

it('shows a contact and dials its number', async () => {
  const app = await renderMedicineWithContacts([CONTACT]);

  await pressButton(app, 'Company contact');
  await pressButton(app, 'Call Trade enquiries');

  expect(screen.getByText('1800 123 4567')).toBeOnTheScreen();
  expect(app.services.dialer.dialledNumbers).toEqual([CONTACT.phone]);
});

it('shows the contacts offline after only the medicine was opened', async () => {
  const app = await renderMedicineWithContacts([CONTACT]);
  await waitFor(() => expect(app.getStoredText()).toContain(CONTACT.phone));
  await app.setIsOnline(false);

  await pressButton(app, 'Company contact');

  expect(await screen.findByText(CONTACT.role)).toBeOnTheScreen();
});

it('says when the company has no contacts', async () => {
  const app = await renderMedicineWithContacts([]);

  await pressButton(app, 'Company contact');

  expect(await screen.findByText('No contacts listed yet')).toBeOnTheScreen();
});

it("lists the city's stockists of the company's other medicines", async () => {
  const { member, medicine, stockist } = await createStockedMedicine();
  const unstockedMedicine = await createMedicine({ company: medicine.company });
  const app = await renderApp({ member });
  await openMedicine(app, unstockedMedicine);

  await pressButton(app, 'Company contact');

  expect(await screen.findByText(stockist.firm.name)).toBeOnTheScreen();
});
