import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  chooseCity,
  fetchSavedFirm,
  installBackButton,
  renderFilledFirmSetup,
  renderFirmSetup,
  SAVE_REQUEST,
  submitDeletion,
} from '../../../support/accountSteps';
import { fillFields, pressButton } from '../../../support/inputSteps';

const SUBMIT_LABEL = 'Submit for verification';
const PENDING_TITLE = 'We are checking your licence';

async function findErrorMessages() {
  const alerts = await screen.findAllByRole('alert');
  return alerts.map(alert => alert.props.children);
}

afterEach(() => {
  Platform.OS = 'ios';
});

it('saves normalised input and opens Home with the pending banner', async () => {
  const { app, member, city } = await renderFilledFirmSetup({
    'PIN code': '411 030',
    'Drug licence number': '20b mh-tz1-123456, 20B:123/AP/KM(K)2020/W',
    'GSTIN (optional)': ' 27aapfu0939f1zv ',
  });

  await pressButton(app, SUBMIT_LABEL);

  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  expect(await fetchSavedFirm(member)).toMatchObject({
    type: 'wholesaler',
    cityId: city.id,
    pin: '411030',
    phone: member.phone,
    licenceNumbers: ['20B-MH-TZ1-123456', '20B-123/AP/KM-K-2020/W'],
    gstin: '27AAPFU0939F1ZV',
  });
});

it('fills the state from the chosen city', async () => {
  const { app } = await renderFirmSetup();

  await chooseCity(app, { name: 'Surat', state: 'Gujarat' });

  expect(screen.getByLabelText('State, Gujarat')).toBeOnTheScreen();
});

it('marks every required field of an empty form', async () => {
  const { app } = await renderFirmSetup();

  await pressButton(app, SUBMIT_LABEL);

  expect(await findErrorMessages()).toEqual([
    'Name required',
    'Firm name required',
    'Choose a firm type',
    'Address required',
    'Choose a city',
    'PIN code required',
    'Licence number required',
    'Confirm that you are a licensed trade business',
  ]);
});

it("refuses input outside the server's limits without a request", async () => {
  const { app } = await renderFilledFirmSetup({
    'Firm name': 'M'.repeat(121),
    'PIN code': '011030',
    'Drug licence number': '20B',
    'GSTIN (optional)': '27AAPFU0939F1Z',
  });

  await pressButton(app, SUBMIT_LABEL);

  expect(await findErrorMessages()).toEqual([
    'Use at most 120 characters',
    'Enter 6 digits, not starting with 0',
    'A licence number has 5 to 30 letters, digits, / or -',
    'This GSTIN is not valid. Check all 15 characters',
  ]);
  expect(app.getRequests(SAVE_REQUEST)).toEqual([]);
});

it("shows the server's error beside its field until the field is corrected", async () => {
  const { app } = await renderFilledFirmSetup({ 'Business phone': '2445' });

  await pressButton(app, SUBMIT_LABEL);

  expect(await screen.findByHintText(/^Enter a mobile number/)).toBe(
    screen.getByLabelText('Business phone'),
  );
  await fillFields(app, { 'Business phone': '020 2445 0000' });
  await pressButton(app, SUBMIT_LABEL);
  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
});

it("shows the server's message when no field matches its error", async () => {
  const { app } = await renderFilledFirmSetup();
  const body = {
    code: 'validation_error',
    message: 'Check your details.',
    fields: { firm: 'Refused' },
  };
  app.stubResponses(SAVE_REQUEST, { status: 422, body });

  await pressButton(app, SUBMIT_LABEL);

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

it('keeps the form after a failed save and saves it on Retry', async () => {
  const { app, member } = await renderFilledFirmSetup();
  const restoreRequests = app.failRequests(SAVE_REQUEST);
  await pressButton(app, SUBMIT_LABEL);
  await screen.findByText('Could not save your details');

  restoreRequests();
  await pressButton(app, 'Retry');

  await screen.findByText(PENDING_TITLE);
  expect((await fetchSavedFirm(member)).name).toBe('Mula Valley Pharma');
});

it('signs out at once while nothing is typed', async () => {
  const { app } = await renderFirmSetup();

  await pressButton(app, 'Sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('asks before signing out with typed details', async () => {
  const { app } = await renderFirmSetup();
  await fillFields(app, { 'Your name': 'Meera' });

  await pressButton(app, 'Sign out');
  await pressButton(app, 'Stay signed in');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Meera');
});

it("asks before Android's back button leaves typed details", async () => {
  const pressBackButton = installBackButton();
  const { app } = await renderFirmSetup();
  Platform.OS = 'android';
  await app.user.press(screen.getByRole('radio', { name: 'Retailer' }));

  await pressBackButton();

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

it('deletes an account that has no firm', async () => {
  const { app, member } = await renderFirmSetup();

  await submitDeletion(app);

  await screen.findByText('Your account has been deleted');
  await expect(fetchSavedFirm(member)).rejects.toMatchObject({ status: 401 });
});
