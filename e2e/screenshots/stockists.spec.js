import { createMedicine } from '../../dev/testing/factories';
import { LONGEST_MEDICINE, openStockists } from '../support/directorySteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

test.beforeEach(({ app }) => app.open({ login: 'retailer' }));

test('list, copy sheet and offline', async ({ app, page }) => {
  await openStockists(page, 'Pantavel 40');
  await waitForHeading(page, '4 stockists in Pune');
  await app.saveScreenshot('stockists');

  await getButton(page, 'Call Mutha Bridge Pharma').click();
  await expect(getButton(page, 'Copy number')).toBeVisible();
  await app.saveScreenshot('stockists-copy-number');

  await app.setIsOnline(false);
  await getButton(page, 'Copy number').click();
  await app.saveScreenshot('stockists-offline');
});

test('city picker and substitutes in stock', async ({ app, page }) => {
  await openStockists(page, 'Pantavel 40');
  await getButton(page, 'City: Pune').click();
  await page.getByRole('searchbox').fill('pu');
  await expect(getButton(page, 'Puri, Odisha')).toBeVisible();
  await app.saveScreenshot('city-picker');

  await page.getByRole('searchbox').fill('zzz');
  await waitForHeading(page, 'No cities match');
  await app.saveScreenshot('city-picker-empty');

  await page.getByRole('searchbox').fill('nashik');
  await getButton(page, 'Nashik, Maharashtra').click();
  await waitForHeading(page, 'Substitutes in stock in Nashik');
  await app.saveScreenshot('stockists-substitutes');
});

test('nothing in stock', async ({ app, page }) => {
  const medicine = await createMedicine();
  await openStockists(page, medicine.name);
  await waitForHeading(page, 'No stockists listed in Pune');
  await app.saveScreenshot('stockists-empty');
});

test('loading and longest names', async ({ app, page }) => {
  const releaseResponses = await app.holdResponses(
    'GET /medicines/*/stockists',
  );
  await openStockists(page, LONGEST_MEDICINE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('stockists-loading');

  await releaseResponses();
  await waitForHeading(page, 'in Pune');
  await app.saveScreenshot('stockists-longest-name');
});

test('failure', async ({ app, page }) => {
  await app.failRequests('GET /medicines/*/stockists');
  await openStockists(page, 'Pantavel 40');
  await waitForHeading(page, 'Could not load this');
  await app.saveScreenshot('stockists-error');
});
