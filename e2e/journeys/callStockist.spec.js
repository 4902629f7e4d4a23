import {
  addStock,
  createMedicine,
  createMember,
} from '../../dev/testing/factories';
import { getMedicineRow, openMedicine } from '../support/directorySteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';
import { signIn } from '../support/signInSteps';

test('a chemist signs in, finds a substitute and calls its stockist', async ({
  app,
  page,
}) => {
  const medicine = await createMedicine();
  const substitute = await createMedicine({
    composition: medicine.composition,
  });
  const chemist = await createMember();
  const stockist = await createMember({
    city: chemist.city,
    type: 'wholesaler',
  });
  await addStock(stockist, [substitute]);

  await app.open({ hasTelephony: true });
  await signIn(page, chemist.phone);
  await openMedicine(page, medicine.name);
  await getMedicineRow(page, substitute.name).click();
  await waitForHeading(page, substitute.name);
  await getButton(page, 'Stockists').click();
  await getButton(page, `Call ${stockist.firm.name}`).click();

  await expect
    .poll(() => page.evaluate(() => window.fakeServices.dialer.dialledNumbers))
    .toEqual([stockist.firm.phone]);
});
