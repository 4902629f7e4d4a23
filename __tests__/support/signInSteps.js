import { VALID_CODE } from '../../dev/testing/factories';
import { fillFields, pressButton } from './inputSteps';

export async function submitPhone(app, phone) {
  await fillFields(app, { 'Mobile number': phone });
  await pressButton(app, 'Send code');
}

export async function enterCode(app, code) {
  await fillFields(app, { '6-digit code': code });
}

export async function signIn(app, phone) {
  await submitPhone(app, phone);
  await enterCode(app, VALID_CODE);
}
