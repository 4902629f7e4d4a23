import { createUser } from '../../dev/testing/factories';
import { chooseCity, fillFirmDetails } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, waitForHeading } from '../support/locators';

const SUBMIT_LABEL = 'Submit for verification';

test('firm setup', async ({ app, page }) => {
  await app.open({ login: await createUser() });
  await waitForHeading(page, 'Set up your firm');
  await app.saveScreenshot('firm-setup-empty');

  await getButton(page, SUBMIT_LABEL).click();
  await expect(page.getByText('Firm name required')).toBeVisible();
  await app.saveScreenshot('firm-setup-required');

  await fillFirmDetails(page);
  await page.getByText('Enter the details').scrollIntoViewIfNeeded();
  await app.saveScreenshot('firm-setup');

  await getButton(page, SUBMIT_LABEL).click();
  await expect(page.getByText('Licence number required')).toBeInViewport();
  await app.saveScreenshot('firm-setup-field-error');

  await chooseCity(page, 'Silvassa');
  await getField(page, 'Drug licence number').click();
  await page.keyboard.insertText('20b dn 12345, 21b dn 12346, 20g dn 12347');
  await app.saveScreenshot('firm-setup-longest');

  await app.setIsOnline(false);
  await getButton(page, SUBMIT_LABEL).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshot('firm-setup-offline');
});

test('leaving firm setup', async ({ app, page }) => {
  await app.open({ login: await createUser() });
  await getField(page, 'Your name').fill('Meera Kulkarni');
  await getButton(page, 'Sign out').click();
  await app.saveScreenshot('firm-setup-sign-out');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await waitForHeading(page, 'This cannot be undone');
  await app.saveScreenshot('delete-account-no-firm');
});
