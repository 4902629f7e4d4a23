import { generatePhone, VALID_CODE } from '../../dev/testing/factories';
import { getButton } from './locators';

export async function submitPhone(page, phone = generatePhone()) {
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
}

export async function signIn(page, phone) {
  await submitPhone(page, phone);
  await page.getByLabel('6-digit code').pressSequentially(VALID_CODE);
}
