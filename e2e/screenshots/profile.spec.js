import { createMember } from '../../dev/testing/factories';
import { blockFirm } from '../../src/api/blockedFirms';
import { expect, test } from '../support/fixtures';
import { getButton, getField, waitForHeading } from '../support/locators';

const LONGEST_FIELDS = {
  personName: 'Venkatanarasimha Rajagopalan Subramaniam',
  name: 'Shree Siddhivinayak Pharmaceutical and Surgical Distributors Private Limited',
  type: 'distributor',
  address: 'Shop 14 and 15, Ground Floor, Chhatrapati Shivaji Maharaj Market',
  licenceNumbers: ['WB/KOL/BIO/NBO/W/123456/123457', '21B-123/AP/KM-K-2020/W'],
  gstin: '27AAPFU0939F1ZV',
  phone: '020 2445 0000',
};

async function openProfile(app, login) {
  await app.open({ login });
  await app.openTab('Profile');
}

test('profile', async ({ app, page }) => {
  await openProfile(app, 'wholesaler');
  await expect(page.getByText(/medicines · updated/)).toBeVisible();
  await app.saveScreenshot('profile');

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await app.saveScreenshot('profile-end');

  await getButton(page, 'Contact support').click();
  await expect(getButton(page, 'Email')).toBeVisible();
  await app.saveScreenshot('profile-support');

  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await app.saveScreenshot('profile-sign-out');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await app.saveScreenshot('delete-account-empty');

  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await app.saveScreenshot('delete-account');

  await app.setIsOnline(false);
  await app.saveScreenshot('delete-account-offline');

  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'Feed activity' }).click();
  await expect(page.getByText('Could not save this setting')).toBeVisible();
  await app.saveScreenshot('profile-offline');
});

test('editing a profile with the longest details', async ({ app, page }) => {
  await openProfile(app, await createMember(LONGEST_FIELDS));
  await app.saveScreenshot('profile-longest');

  await getButton(page, 'Edit profile').click();
  await app.saveScreenshot('edit-profile');

  await getButton(page, 'Remove licence 1').click();
  await getButton(page, 'Back').click();
  await app.saveScreenshot('edit-profile-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save changes').click();
  await app.saveScreenshot('edit-profile-verify-again');

  await getButton(page, 'Save and verify again').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await app.saveScreenshot('profile-pending');
});

test('rejected licence', async ({ app, page }) => {
  await app.failRequests('GET /support');
  await openProfile(app, 'rejected');
  await app.saveScreenshot('profile-rejected');

  await getButton(page, 'Edit and resubmit').click();
  await app.saveScreenshot('edit-profile-rejected');

  await getButton(page, 'Back').click();
  await getButton(page, 'Contact support').click();
  await app.saveScreenshot('profile-support-error');
});

test('blocked firms', async ({ app, page }) => {
  const member = await createMember();
  const blockedMembers = [
    await createMember(LONGEST_FIELDS),
    await createMember({ name: 'Kothrud Chemists' }),
  ];
  for (const { firm } of blockedMembers) {
    await blockFirm(member.httpClient, firm.id);
  }
  await openProfile(app, member);
  const restoreRequests = await app.failRequests('GET /me/blocked-firms');
  await getButton(page, 'Blocked firms').click();
  await waitForHeading(page, 'Could not load this');
  await app.saveScreenshot('blocked-firms-error');

  restoreRequests();
  const releaseResponses = await app.holdResponses('GET /me/blocked-firms');
  await getButton(page, 'Try again').click();
  await app.saveScreenshot('blocked-firms-loading');

  await releaseResponses();
  await expect(page.getByText('Kothrud Chemists')).toBeVisible();
  await app.saveScreenshot('blocked-firms');

  for (const { firm } of blockedMembers) {
    await getButton(page, `Unblock ${firm.name}`).click();
  }
  await waitForHeading(page, 'No blocked firms');
  await app.saveScreenshot('blocked-firms-empty');
});
