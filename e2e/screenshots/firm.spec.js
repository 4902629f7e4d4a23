import {
  addStock,
  createMedicine,
  createMember,
} from '../../dev/testing/factories';
import { openStockists } from '../support/directorySteps';
import { openFeed } from '../support/feedSteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

const LONGEST_FIRM =
  'Shree Siddhivinayak Pharmaceutical and Surgical Distributors Private Limited';

test('firm', async ({ app, page }) => {
  await app.open({ login: 'retailer' });
  const releaseResponses = await app.holdResponses('GET /firms/*');
  await openStockists(page, 'Pantavel 40');
  await getButton(page, 'Parvati Drug House').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('firm-loading');

  await releaseResponses();
  await waitForHeading(page, 'Parvati Drug House');
  await app.saveScreenshot('firm');
});

test('own firm', async ({ app, page }) => {
  await openFeed(app, 'wholesaler');
  await page
    .getByRole('button', { name: /^Mula Valley Pharma/ })
    .first()
    .click();
  await waitForHeading(page, 'Mula Valley Pharma');
  await app.saveScreenshot('firm-own');
});

test('deleted firm', async ({ app, page }) => {
  await app.open({ login: 'retailer' });
  await app.stubResponses('GET /firms/*', {
    status: 404,
    body: { code: 'not_found', message: 'Not found.' },
  });
  await openStockists(page, 'Pantavel 40');
  await getButton(page, 'Parvati Drug House').click();
  await waitForHeading(page, 'no longer listed');
  await app.saveScreenshot('firm-deleted');
});

test('blocking a firm with the longest name', async ({ app, page }) => {
  const medicine = await createMedicine();
  const stockist = await createMember({
    name: LONGEST_FIRM,
    type: 'distributor',
  });
  await addStock(stockist, [medicine]);
  await app.open({ login: await createMember({ city: stockist.city }) });
  await openStockists(page, medicine.name);
  await waitForHeading(page, '1 stockist');
  await app.saveScreenshot('stockists-longest-firm');

  await getButton(page, LONGEST_FIRM).click();
  await getButton(page, 'Block this firm').click();
  const restoreRequests = await app.failRequests('PUT /me/blocked-firms/*');
  await getButton(page, 'Block').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshot('firm-block-failed');

  restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await app.saveScreenshot('firm-blocked');
});
