import { screen } from '@testing-library/react-native';

import { VALID_CODE } from '../../dev/testing/factories';

export async function submitPhone(user, phone) {
  await user.paste(await screen.findByLabelText('Mobile number'), phone);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function enterCode(user, code) {
  await user.paste(await screen.findByLabelText('6-digit code'), code);
}

export async function signIn(user, phone) {
  await submitPhone(user, phone);
  await enterCode(user, VALID_CODE);
}
