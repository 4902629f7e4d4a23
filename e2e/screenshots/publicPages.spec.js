import {
  generatePhone,
  lockPhone,
  VALID_CODE,
  WRONG_CODE,
} from '../../dev/testing/factories';
import {
  openPublicPage,
  submitDeletionCode,
  submitLostSim,
} from '../support/accountSteps';
import { test } from '../support/fixtures';
import { submitPhone } from '../support/signInSteps';

test.use({ javaScriptEnabled: false });

test('deletion page with a code', async ({ app, page }) => {
  await openPublicPage(page, '/delete-account');
  await app.saveScreenshot('web-delete');

  await submitPhone(page);
  await app.saveScreenshot('web-delete-code');

  await submitDeletionCode(page, WRONG_CODE);
  await app.saveScreenshot('web-delete-wrong-code');

  await submitDeletionCode(page, VALID_CODE);
  await app.saveScreenshot('web-delete-receipt');

  const lockedPhone = generatePhone();
  await lockPhone(lockedPhone);
  await openPublicPage(page, '/delete-account');
  await submitPhone(page, lockedPhone);
  await app.saveScreenshot('web-delete-locked');
});

test('deletion page with a lost SIM', async ({ app, page }) => {
  const contact = 'meera@example.com';
  await openPublicPage(page, '/delete-account');
  await page.getByText('I no longer have this SIM').click();
  await submitLostSim(page, { phone: '90000', contact });
  await app.saveScreenshot('web-delete-lost-sim');

  await submitLostSim(page, { phone: generatePhone(), contact });
  await app.saveScreenshot('web-delete-lost-sim-receipt');
});

test('legal pages', async ({ app, page }) => {
  await openPublicPage(page, '/privacy');
  await app.saveScreenshot('web-privacy');

  await openPublicPage(page, '/terms');
  await app.saveScreenshot('web-terms');
});
