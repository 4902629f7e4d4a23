import { createMedicine } from '../../dev/testing/factories';
import {
  getMedicineRow,
  LONGEST_MEDICINE,
  openMedicine,
} from '../support/directorySteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

test.beforeEach(({ app }) => app.open({ login: 'retailer' }));

test('medicine and its company', async ({ app, page }) => {
  await openMedicine(page, 'Pantavel 40');
  await waitForHeading(page, '4 substitutes');
  await app.saveScreenshot('medicine');

  await getButton(page, 'Same composition, other forms').click();
  await getMedicineRow(page, 'Pantavel IV').scrollIntoViewIfNeeded();
  await app.saveScreenshot('medicine-other-forms');

  await getButton(page, 'Company contact').click();
  await expect(getButton(page, 'Mutha Bridge Pharma')).toBeVisible();
  await app.saveScreenshot('company');
});

test('longest names', async ({ app, page }) => {
  await openMedicine(page, LONGEST_MEDICINE);
  await expect(getButton(page, 'Stockists')).toBeVisible();
  await app.saveScreenshot('medicine-longest-name');

  await getButton(page, 'Company contact').click();
  await waitForHeading(page, 'Stockists in Pune');
  await app.saveScreenshot('company-longest-name');
});

test('more than one page of substitutes', async ({ app, page }) => {
  await openMedicine(page, 'Paracip 500');
  await expect(getButton(page, 'Stockists')).toBeVisible();
  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  await app.saveScreenshot('medicine-show-more');
});

test('inactive, with thousands of substitutes', async ({ app, page }) => {
  const changes = { active: false, substituteCount: 4660 };
  await page.route('**/api/medicines/*', async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...changes } });
  });
  await openMedicine(page, 'Paracip 500');
  await waitForHeading(page, '4,660 substitutes');
  await app.saveScreenshot('medicine-inactive');
});

test('incomplete composition', async ({ app, page }) => {
  await openMedicine(page, 'Glimvanta Trio');
  await expect(page.getByText('may be incomplete')).toBeVisible();
  await app.saveScreenshot('medicine-incomplete');
});

test('no substitutes, contacts or stockists', async ({ app, page }) => {
  const medicine = await createMedicine({ mrpPaise: 43_600_000 });
  await openMedicine(page, medicine.name);
  await expect(page.getByText('No substitutes listed')).toBeVisible();
  await app.saveScreenshot('medicine-no-substitutes');

  await getButton(page, 'Company contact').click();
  await expect(page.getByText('No stockists listed in Pune')).toBeVisible();
  await app.saveScreenshot('company-empty');
});

test('loading and failure', async ({ app, page }) => {
  await app.holdResponses('GET /medicines/*');
  await openMedicine(page, 'Pantavel 40');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('medicine-loading');

  await getButton(page, 'Back').click();
  await app.failRequests('GET /medicines/*');
  await openMedicine(page, 'Paracip 500');
  await waitForHeading(page, 'Could not load this');
  await app.saveScreenshot('medicine-error');
});

test('offline', async ({ app, page }) => {
  const companyResponse = page.waitForResponse('**/companies/*');
  await openMedicine(page, 'Pantavel 40');
  await companyResponse;
  await app.setIsOnline(false);
  await app.saveScreenshot('medicine-offline');

  await getButton(page, 'Company contact').click();
  await waitForHeading(page, '4 contacts');
  await app.saveScreenshot('company-offline');

  await getButton(page, 'Back').click();
  await getMedicineRow(page, 'Pantaniq 40').click();
  await waitForHeading(page, 'No connection');
  await app.saveScreenshot('medicine-offline-uncached');
});
