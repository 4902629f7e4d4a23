import { screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import {
  createMember,
  generatePhone,
  lockPhone,
  VALID_CODE,
  WRONG_CODE,
} from '../../../dev/testing/factories';
import { advanceClock } from '../../support/advanceClock';
import { renderApp } from '../../support/renderApp';
import { enterCode, submitPhone } from '../../support/signInSteps';

const CODE_REQUEST = 'POST /auth/otp/request';
const VERIFICATION = 'POST /auth/otp/verify';

async function openCodeScreen(phone = generatePhone()) {
  const app = await renderApp();
  await submitPhone(app.user, phone);
  await screen.findByRole('timer');
  return app;
}

async function openLockedScreen() {
  const phone = generatePhone();
  await lockPhone(phone);
  return openCodeScreen(phone);
}

/** The response is stubbed because `advanceClock` does not move the server's clock. */
async function resendCode(app) {
  app.stubResponses(CODE_REQUEST, { body: { resendAfter: 30 } });
  await app.user.press(
    await screen.findByRole('button', { name: 'Resend code', disabled: false }),
  );
}

it('opens Home once the sixth digit is typed', async () => {
  const member = await createMember();
  const { user } = await openCodeScreen(member.phone);

  await user.type(screen.getByLabelText('6-digit code'), VALID_CODE);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

it('submits a pasted code with its leading zero', async () => {
  const { user, getRequests } = await openCodeScreen();

  await enterCode(user, '012 345');

  await screen.findByRole('alert');
  expect(getRequests(VERIFICATION)).toMatchObject([
    { body: { code: '012345' } },
  ]);
});

it('explains a wrong code and empties the boxes', async () => {
  const { user } = await openCodeScreen();

  await enterCode(user, WRONG_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong code/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code when the server is unreachable', async () => {
  const { user, failRequests } = await openCodeScreen();
  failRequests(VERIFICATION);

  await enterCode(user, VALID_CODE);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(VALID_CODE);
});

it('accepts the first code after the same number is submitted again', async () => {
  const member = await createMember();
  const { user } = await openCodeScreen(member.phone);
  await user.press(screen.getByRole('button', { name: 'Change number' }));

  await user.press(await screen.findByRole('button', { name: 'Send code' }));
  await enterCode(user, VALID_CODE);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

it('offers no resend during the first 30 seconds', async () => {
  await openCodeScreen();

  expect(screen.getByRole('timer')).toHaveTextContent(/Resend code in 0:\d\d/);
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('resends after 30 seconds in the background', async () => {
  const app = await openCodeScreen();

  advanceClock(30_000);
  await resendCode(app);

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
  expect(app.getRequests(CODE_REQUEST)).toHaveLength(2);
});

it('counts time in the background towards the lock', async () => {
  await openLockedScreen();

  advanceClock(minutesToMilliseconds(10));

  expect(await screen.findByText(/^4:\d\d$/)).toBeOnTheScreen();
});

it('returns to code entry when a code is resent after the lock', async () => {
  const app = await openLockedScreen();

  advanceClock(minutesToMilliseconds(15));
  await resendCode(app);

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
