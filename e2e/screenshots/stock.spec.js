import { createMember } from '../../dev/testing/factories';
import { buildStockReport } from '../../dev/testing/stockFactories';
import { LONGEST_MEDICINE } from '../support/directorySteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

const STOCK_REPORT = buildStockReport([
  ['PANTAVEL TAB 10S', 12],
  ['MOXAVEN 500 CAP', 30],
  [`${LONGEST_MEDICINE} XT`, 2],
  ['PANTAVEL DSR CAP', 8],
  [LONGEST_MEDICINE.toUpperCase(), 4],
  ['PARACIP 500 TAB', 200],
  ['TELVANTA 80', 0],
  ['GLMR M2 TB', 6],
  ['CARRY BAG SMALL', 500],
  ['COTTON ROLL 50G', 40],
]);

async function openStockList(app, login = 'wholesaler') {
  await app.open({ login });
  await app.openTab('Profile');
  await getButton(app.page, 'My stock list').click();
}

async function uploadFile(page, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (another )?file/ }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'stock-january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('list, picker and offline', async ({ app, page }) => {
  const releaseResponses = await app.holdResponses('GET /me/stock');
  await openStockList(app);
  await app.saveScreenshot('stock-loading');

  await releaseResponses();
  await waitForHeading(page, 'medicines');
  await app.saveScreenshot('stock');

  await page.getByRole('searchbox').fill('xyz');
  await waitForHeading(page, 'Not in your stock list');
  await app.saveScreenshot('stock-no-match');

  await page.getByRole('searchbox').fill(LONGEST_MEDICINE);
  await expect(page.getByText(`${LONGEST_MEDICINE} Forte`)).toBeVisible();
  await app.saveScreenshot('stock-longest-name');

  await page.getByRole('searchbox').clear();
  await getButton(page, 'Add medicine').click();
  await app.saveScreenshot('stock-picker');

  await getButton(page, 'Close').click();
  await app.setIsOnline(false);
  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await app.saveScreenshot('stock-offline');
});

test('longest name in the list of a retailer', async ({ app, page }) => {
  await openStockList(app, await createMember({ type: 'retailer' }));
  await getButton(page, 'Add medicine').click();
  await page.getByLabel('Search by medicine name').fill(LONGEST_MEDICINE);
  await page.getByRole('radio', { name: LONGEST_MEDICINE }).click();
  await app.saveScreenshot('stock-picker-longest-name');

  await page.getByRole('button', { name: `Add ${LONGEST_MEDICINE}` }).click();
  await waitForHeading(page, '1 medicine');
  await app.saveScreenshot('stock-added');

  await page.getByRole('button', { name: /^Remove/ }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await app.saveScreenshot('stock-removed');
});

test('failure, and the empty list of a pending firm', async ({ app, page }) => {
  const restoreRequests = await app.failRequests('GET /me/stock');
  await openStockList(
    app,
    await createMember({ type: 'wholesaler', verification: 'pending' }),
  );
  await waitForHeading(page, 'Could not load this');
  await app.saveScreenshot('stock-error');

  restoreRequests();
  await getButton(page, 'Try again').click();
  await waitForHeading(page, 'No medicines listed yet');
  await app.saveScreenshot('stock-empty-pending');
});

test('import', async ({ app, page }) => {
  await openStockList(app);
  await getButton(page, 'Import from spreadsheet').click();
  await app.saveScreenshot('stock-import');

  const releaseResponses = await app.holdResponses(
    'POST /me/stock/import-preview',
  );
  await uploadFile(page, '%PDF-1.7');
  await app.saveScreenshot('stock-import-uploading');

  await releaseResponses();
  await expect(page.getByText('Could not import')).toBeVisible();
  await app.saveScreenshot('stock-import-refused');

  await uploadFile(page, STOCK_REPORT);
  await waitForHeading(page, 'Review import');
  await app.saveScreenshot('stock-review-check');

  await getButton(page, 'Confirm: MOXAVEN 500 CAP').scrollIntoViewIfNeeded();
  await app.saveScreenshot('stock-review-one-candidate');

  const confirmButton = getButton(page, `Confirm: ${LONGEST_MEDICINE} XT`);
  await confirmButton.evaluate(button => button.scrollIntoView(false));
  await app.saveScreenshot('stock-review-longest-name');

  await confirmButton.click();
  await app.openTab('Matched');
  await app.saveScreenshot('stock-review-matched');

  await app.openTab('Not found');
  await app.saveScreenshot('stock-review-not-found');

  await getButton(page, 'Find: GLMR M2 TB').click();
  await page.getByRole('searchbox').fill('glimora');
  await page.getByRole('radio', { name: 'Glimora M2' }).first().click();
  await app.saveScreenshot('stock-review-picker');

  await page.getByRole('button', { name: 'Use Glimora M2' }).click();
  await getButton(page, 'Replace list').click();
  await expect(page.getByText('listings will be removed')).toBeVisible();
  await app.saveScreenshot('stock-review-replace');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await waitForHeading(page, 'Leave this import?');
  await app.saveScreenshot('stock-review-discard');
});
