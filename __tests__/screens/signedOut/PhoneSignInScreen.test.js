import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { generatePhone, lockPhone } from '../../../dev/testing/factories';
import { APP_API_URL } from '../../support/interceptRequests';
import { renderApp } from '../../support/renderApp';
import { submitPhone } from '../../support/signInSteps';

const CODE_REQUEST = 'POST /auth/otp/request';

it.each(['+91 90000 00001', '090000-00001'])(
  'shows a pasted %s as ten digits',
  async text => {
    const app = await renderApp();
    const phoneInput = await screen.findByLabelText('Mobile number');

    await app.user.paste(phoneInput, text);

    expect(phoneInput).toHaveDisplayValue('90000 00001');
  },
);

it('requests a code for a typed number', async () => {
  const phone = generatePhone();
  const app = await renderApp();

  await app.user.type(
    await screen.findByLabelText('Mobile number'),
    phone.replace('+91', ''),
    { submitEditing: true },
  );

  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
  expect(app.getRequests(CODE_REQUEST)).toMatchObject([{ body: { phone } }]);
});

it.each([
  ['', 'Enter your mobile number'],
  ['90000000011', 'Enter 10 digits, starting with 6, 7, 8 or 9'],
])(
  'shows a field error for %j and sends nothing',
  async (text, expectedError) => {
    const app = await renderApp();

    await submitPhone(app, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(text);
    expect(app.getRequests()).toEqual([]);
  },
);

it('closes the keyboard before the code screen mounts', async () => {
  const app = await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  app.holdResponses(CODE_REQUEST);

  await submitPhone(app, generatePhone());

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

it('offers a retry when the server is unreachable', async () => {
  const app = await renderApp();
  const restoreRequests = app.failRequests(CODE_REQUEST);
  await submitPhone(app, generatePhone());
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRequests();
  await app.user.press(retryButton);

  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
});

it("shows the server's message when it refuses", async () => {
  const body = { code: 'rate_limited', message: 'Too many codes today.' };
  const app = await renderApp();
  app.stubResponses(CODE_REQUEST, { status: 429, body });

  await submitPhone(app, generatePhone());

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

it('shows the lock of a number that is already locked', async () => {
  const phone = generatePhone();
  await lockPhone(phone);
  const app = await renderApp();

  await submitPhone(app, phone);

  expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeDisabled();
});

it.each([
  ['Terms of use', '/terms'],
  ['Privacy policy', '/privacy'],
])('opens %s in the browser', async (name, path) => {
  const app = await renderApp();

  await app.user.press(await screen.findByRole('link', { name }));

  expect(app.services.links.openedUrls).toEqual([APP_API_URL + path]);
});
