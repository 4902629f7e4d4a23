import { generatePhone } from '../../dev/testing/factories';

export async function submitPhone(page, phone = generatePhone()) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}
