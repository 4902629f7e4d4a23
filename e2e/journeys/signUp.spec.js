import { createUser } from '../../dev/testing/factories';
import { fillFirmDetails } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { signIn } from '../support/signInSteps';

const SUBMIT_LABEL = 'Submit for verification';

test('a new user signs up and sees the pending firm in Profile', async ({
  app,
  page,
}) => {
  await app.open();
  await signIn(page);

  await fillFirmDetails(page);
  await getField(page, 'Drug licence number').fill('20b mh-pz1 123456');
  await getButton(page, SUBMIT_LABEL).click();

  await expect(page.getByText('We are checking your licence')).toBeVisible();
  await app.openTab('Profile');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(page.getByText('20B-MH-PZ1-123456')).toBeVisible();
});

test('Firm setup scrolls to the first error', async ({ app, page }) => {
  await app.open({ login: await createUser() });
  await getField(page, 'Your name').fill('Meera Kulkarni');
  await getField(page, 'Firm name').fill('Mula Valley Pharma');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await expect(page.getByRole('radiogroup')).not.toBeInViewport();

  await getButton(page, SUBMIT_LABEL).click();

  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('Firm setup focuses an added licence row before a later error', async ({
  app,
  page,
}) => {
  await app.open({ login: await createUser() });
  await fillFirmDetails(page);
  await getButton(page, 'Add another licence').click();
  await getField(page, 'Drug licence number 2').fill('20B');
  await getField(page, 'GSTIN (optional)').fill('27');

  await getButton(page, SUBMIT_LABEL).click();

  await expect(getField(page, 'Drug licence number 2')).toBeFocused();
});

test('Firm setup focuses a field that the server refuses', async ({
  app,
  page,
}) => {
  const gstinWithWrongCheckDigit = '27AAPFU0939F1ZA';
  await app.open({ login: await createUser() });
  await fillFirmDetails(page);
  await getField(page, 'Drug licence number').fill('MH-PZ1-123456');
  await getField(page, 'GSTIN (optional)').fill(gstinWithWrongCheckDigit);
  await getField(page, 'Your name').click();

  await getButton(page, SUBMIT_LABEL).click();

  await expect(page.getByText('This GSTIN is not valid')).toBeInViewport();
  await expect(getField(page, 'GSTIN (optional)')).toBeFocused();
});

test('the return key moves to the next field of Firm setup', async ({
  app,
  page,
}) => {
  await app.open({ login: await createUser() });

  await getField(page, 'Your name').press('Enter');

  await expect(getField(page, 'Firm name')).toBeFocused();
});
