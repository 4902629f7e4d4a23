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
import { pressButton } from '../../support/inputSteps';
import { renderApp } from '../../support/renderApp';
import { enterCode, submitPhone } from '../../support/signInSteps';

const CODE_REQUEST = 'POST /auth/otp/request';
const VERIFY_REQUEST = 'POST /auth/otp/verify';

async function renderCodeScreen(phone = generatePhone()) {
  const app = await renderApp();
  await submitPhone(app, phone);
  await screen.findByRole('timer');
  return app;
}

async function renderLockedScreen() {
  const phone = generatePhone();
  await lockPhone(phone);
  return renderCodeScreen(phone);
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
  const app = await renderCodeScreen(member.phone);

  await app.user.type(screen.getByLabelText('6-digit code'), VALID_CODE);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

it('submits a pasted code with its leading zero', async () => {
  const app = await renderCodeScreen();

  await enterCode(app, '012 345');

  await screen.findByRole('alert');
  expect(app.getRequests(VERIFY_REQUEST)).toMatchObject([
    { body: { code: '012345' } },
  ]);
});

it('explains a wrong code and empties the boxes', async () => {
  const app = await renderCodeScreen();

  await enterCode(app, WRONG_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong code/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code when the server is unreachable', async () => {
  const app = await renderCodeScreen();
  app.failRequests(VERIFY_REQUEST);

  await enterCode(app, VALID_CODE);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(VALID_CODE);
});

it('accepts the first code after the same number is submitted again', async () => {
  const member = await createMember();
  const app = await renderCodeScreen(member.phone);
  await pressButton(app, 'Change number');

  await pressButton(app, 'Send code');
  await enterCode(app, VALID_CODE);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

it('offers no resend during the first 30 seconds', async () => {
  await renderCodeScreen();

  expect(screen.getByRole('timer')).toHaveTextContent(/Resend code in 0:\d\d/);
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('resends after 30 seconds in the background', async () => {
  const app = await renderCodeScreen();

  advanceClock(30_000);
  await resendCode(app);

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
  expect(app.getRequests(CODE_REQUEST)).toHaveLength(2);
});

it('counts time in the background towards the lock', async () => {
  await renderLockedScreen();

  advanceClock(minutesToMilliseconds(10));

  expect(await screen.findByText(/^4:\d\d$/)).toBeOnTheScreen();
});

it('returns to code entry when a code is resent after the lock', async () => {
  const app = await renderLockedScreen();

  advanceClock(minutesToMilliseconds(15));
  await resendCode(app);

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
