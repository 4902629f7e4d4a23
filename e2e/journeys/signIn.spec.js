import { createMember } from '../../dev/testing/factories';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signInSteps';

test('a member signs in and stays signed in after a reload', async ({
  app,
  page,
}) => {
  const member = await createMember();
  await app.open();

  await signIn(page, member.phone);
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await page.reload();

  await expect(page.getByText(member.city.name, { exact: true })).toBeVisible();
});
