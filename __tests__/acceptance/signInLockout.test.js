import { screen } from '@testing-library/react-native';

import {
  createTokens,
  generatePhone,
  MAX_CODE_ATTEMPTS,
  WRONG_CODE,
} from '../../dev/testing/factories';
import { renderApp } from '../support/renderApp';
import { enterCode, submitPhone } from '../support/signInSteps';

it('locks the number for 15 minutes after five wrong codes', async () => {
  const phone = generatePhone();
  const app = await renderApp();
  await submitPhone(app, phone);

  for (let attempt = 1; attempt < MAX_CODE_ATTEMPTS; attempt++) {
    await enterCode(app, WRONG_CODE);
    await screen.findByRole('alert');
  }
  await enterCode(app, WRONG_CODE);

  expect(
    await screen.findByText('This number is locked for 15 minutes'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/15:00|14:\d\d/);
  await expect(createTokens(phone)).rejects.toMatchObject({
    status: 429,
    code: 'number_locked',
  });
});
