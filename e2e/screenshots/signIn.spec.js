import { generatePhone, lockPhone } from '../../dev/testing/factories';
import { expect, test } from '../support/fixtures';
import { submitPhone } from '../support/signInSteps';

test('welcome', async ({ app, page }) => {
  await app.open();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await app.saveScreenshot('sign-in-welcome');

  await submitPhone(page, '90000000011');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.saveScreenshot('sign-in-welcome-invalid');

  await app.setIsOnline(false);
  await submitPhone(page, '9000000001');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.saveScreenshot('sign-in-welcome-offline');
});

test('code entry', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await submitPhone(page);
  await page.getByLabel('6-digit code').fill('4827');
  await app.saveScreenshot('sign-in-code');

  await page.clock.fastForward('00:31');
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.saveScreenshot('sign-in-code-wrong');
});

test('locked number', async ({ app, page }) => {
  const phone = generatePhone();
  await lockPhone(phone);
  await app.open();
  await submitPhone(page, phone);
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await app.saveScreenshot('sign-in-locked');
});

test('account loading', async ({ app, page }) => {
  await app.holdResponses('GET /me');
  await app.open({ login: 'retailer' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('splash');
});

test('account load error', async ({ app, page }) => {
  await app.failRequests('GET /me');
  await app.open({ login: 'retailer' });
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await app.saveScreenshot('account-error');
});

test('keychain read error', async ({ app, page }) => {
  await app.open({ login: 'retailer', keychain: { isReadable: false } });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await app.saveScreenshot('account-restore-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('That did not work')).toBeVisible();
  await app.saveScreenshot('account-restore-error-retry');

  await page.getByRole('button', { name: 'Sign in again' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await app.saveScreenshot('account-restore-error-sign-out');
});

test('render error', async ({ app, page }) => {
  await app.stubResponses('GET /me', { body: { firm: { city: {} } } });
  await app.open({ login: 'retailer' });
  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
  await app.saveScreenshot('account-render-error');
});
