import {
  getMedicineRow,
  LONGEST_MEDICINE,
  openMedicine,
  searchMedicine,
} from '../support/directorySteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

test('pending licence with recent searches', async ({ app, page }) => {
  await app.open({ login: 'pending' });
  for (const medicineName of ['Paracip 500', 'Zolpanor 40', 'Pantavel 40']) {
    await openMedicine(page, medicineName);
    await getButton(page, 'Back').click();
  }
  await searchMedicine(page, '');
  await waitForHeading(page, 'Recent searches');
  await app.saveScreenshot('search-pending-recent');
});

test('rejected licence on first use', async ({ app, page }) => {
  await app.open({ login: 'rejected' });
  await expect(getButton(page, 'Edit and resubmit')).toBeVisible();
  await app.saveScreenshot('search-rejected');
});

test('results', async ({ app, page }) => {
  await app.open({ login: 'retailer' });
  await waitForHeading(page, 'What you can look up');
  await app.saveScreenshot('search-first-use');

  for (const [text, heading, screenshotName] of [
    ['panta', 'panta', 'search-results'],
    ['metformin', 'metformin', 'search-by-salt'],
    [LONGEST_MEDICINE, LONGEST_MEDICINE, 'search-longest-name'],
    ['pantavle 40', 'Did you mean', 'search-approximate'],
    ['hot water bag', 'No medicines match', 'search-empty'],
  ]) {
    await searchMedicine(page, text);
    await waitForHeading(page, heading);
    await app.saveScreenshot(screenshotName);
  }
});

test('loading and failure', async ({ app, page }) => {
  await app.open({ login: 'retailer' });
  await app.holdResponses('GET /medicines');
  await searchMedicine(page, 'panta');
  await waitForHeading(page, 'Searching');
  await app.saveScreenshot('search-loading');

  await app.failRequests('GET /medicines');
  await searchMedicine(page, 'paracip');
  await waitForHeading(page, 'Could not load this');
  await app.saveScreenshot('search-error');
});

test('offline', async ({ app, page }) => {
  await app.open({ login: 'retailer' });
  await searchMedicine(page, 'pantavel');
  await expect(getMedicineRow(page, 'Pantavel 40')).toBeVisible();
  await app.setIsOnline(false);
  await waitForHeading(page, 'Saved results');
  await app.saveScreenshot('search-offline');

  await searchMedicine(page, 'paracip');
  await expect(page.getByText('Nothing saved matches')).toBeVisible();
  await getButton(page, 'Retry').click();
  await app.saveScreenshot('search-offline-no-match');
});
