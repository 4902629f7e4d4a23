import {
  createMember,
  getOperatorClient,
  VALID_CODE,
  WRONG_CODE,
} from '../../dev/testing/factories';
import {
  openPublicPage,
  submitDeletionCode,
  submitLostSim,
} from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { waitForHeading } from '../support/locators';
import { submitPhone } from '../support/signInSteps';

const VIEWPORT = { width: 360, height: 640 };

test.use({ javaScriptEnabled: false, viewport: VIEWPORT });

async function fetchDeletionRequests(phone) {
  const operatorClient = await getOperatorClient();
  const { items } = await operatorClient.get('/operator/deletion-requests');
  return items.filter(request => request.phone === phone);
}

test('only the right code files a confirmed deletion request', async ({
  page,
}) => {
  const { phone } = await createMember();
  await openPublicPage(page, '/delete-account');
  await submitPhone(page, phone);

  await submitDeletionCode(page, WRONG_CODE);
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await fetchDeletionRequests(phone)).toEqual([]);

  await submitDeletionCode(page, VALID_CODE);
  await waitForHeading(page, 'Request received');
  expect(await fetchDeletionRequests(phone)).toMatchObject([
    { isConfirmed: true },
  ]);
});

test('a member who lost the SIM files an unconfirmed request', async ({
  page,
}) => {
  const { phone } = await createMember();
  const contact = 'meera@example.com';
  await openPublicPage(page, '/delete-account');

  await page.getByText('I no longer have this SIM').click();
  await submitLostSim(page, { phone, contact });

  await waitForHeading(page, 'Request received');
  expect(await fetchDeletionRequests(phone)).toMatchObject([
    { isConfirmed: false, contact },
  ]);
});

test('the deletion page fits the width of a phone', async ({ page }) => {
  await openPublicPage(page, '/delete-account');

  await page.getByText('I no longer have this SIM').click();

  await expect(page.locator('html')).toHaveJSProperty(
    'scrollWidth',
    VIEWPORT.width,
  );
});
