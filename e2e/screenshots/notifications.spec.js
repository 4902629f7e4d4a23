import { createMember, setVerification } from '../../dev/testing/factories';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

test('notifications', async ({ app, page }) => {
  const releaseResponses = await app.holdResponses('GET /notifications');
  await app.open({ login: 'wholesaler' });
  await app.openTab('Notifications');
  await app.saveScreenshot('notifications-loading');

  await releaseResponses();
  await expect(getButton(page, 'Mark all read')).toBeVisible();
  await app.saveScreenshot('notifications');

  await app.setIsOnline(false);
  await app.saveScreenshot('notifications-offline');
  await app.setIsOnline(true);

  await app.stubResponses('GET /posts/*', {
    status: 404,
    body: { code: 'not_found', message: 'Not found.' },
  });
  await page.getByRole('button', { name: 'New requirement' }).click();
  await waitForHeading(page, 'This post is no longer available');
  await app.saveScreenshot('post-unavailable');
});

test('first notification', async ({ app, page }) => {
  const member = await createMember({ verification: 'pending' });
  await app.open({ login: member });
  await app.openTab('Notifications');
  await waitForHeading(page, 'Nothing yet');
  await app.saveScreenshot('notifications-empty');

  await setVerification(member, 'rejected');
  await waitForHeading(page, 'Today');
  await app.saveScreenshot('notifications-rejected');
});

test('load error', async ({ app, page }) => {
  await app.failRequests('GET /notifications');
  await app.open({ login: 'retailer' });
  await app.openTab('Notifications');
  await waitForHeading(page, 'Could not load');
  await app.saveScreenshot('notifications-error');
});
