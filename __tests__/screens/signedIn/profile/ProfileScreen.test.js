import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import { fetchCurrentUser } from '../../../../src/api/me';
import { fetchSupportContact } from '../../../../src/api/support';
import { renderProfile } from '../../../support/accountSteps';
import { createStockedMedicine } from '../../../support/directorySteps';
import { pressButton } from '../../../support/inputSteps';

const PREFS_REQUEST = 'PUT /me/notification-prefs';

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

it("shows the firm's licences, GSTIN and business phone", async () => {
  const member = await createMember({
    licenceNumbers: ['20B-12345', '21B-12346'],
    gstin: '27AAPFU0939F1ZV',
    phone: '020 2445 0000',
  });

  await renderProfile(member);

  expect(await screen.findByText('20B-12345 21B-12346')).toBeOnTheScreen();
  expect(screen.getByText('27AAPFU0939F1ZV')).toBeOnTheScreen();
  expect(screen.getByText('+91 20 2445 0000')).toBeOnTheScreen();
});

it('shows the length and age of the stock list', async () => {
  const { stockist } = await createStockedMedicine();

  await renderProfile(stockist);

  expect(
    await screen.findByText('1 medicine · updated today'),
  ).toBeOnTheScreen();
});

it('saves both of two notification changes made during one request', async () => {
  const member = await createMember();
  const app = await renderProfile(member);
  const releaseResponses = app.holdResponses(PREFS_REQUEST);

  await app.user.press(getSwitch('Comments on my posts'));
  await app.user.press(getSwitch('Feed activity'));
  await screen.findByRole('switch', { name: 'Feed activity', checked: false });
  releaseResponses();

  await waitFor(async () => {
    const { notificationPrefs } = await fetchCurrentUser(member.httpClient);
    expect(notificationPrefs).toEqual({ comments: false, feed: false });
  });
});

it('restores a notification switch whose change fails', async () => {
  const app = await renderProfile(await createMember());
  app.failRequests(PREFS_REQUEST);

  await app.user.press(getSwitch('Feed activity'));

  await screen.findByText('Could not save this setting');
  await waitFor(() => expect(getSwitch('Feed activity')).toBeChecked());
});

it.each([
  ['Terms of use', '/terms'],
  ['Privacy policy', '/privacy'],
])('opens "%s" in the browser', async (name, path) => {
  const app = await renderProfile(await createMember());

  await app.user.press(screen.getByRole('link', { name }));

  const { config, links } = app.services;
  expect(links.openedUrls).toEqual([config.apiUrl + path]);
});

it("calls the server's support number", async () => {
  const member = await createMember();
  const { phone } = await fetchSupportContact(member.httpClient);
  const app = await renderProfile(member);

  await pressButton(app, 'Contact support');
  await pressButton(app, 'Call Dawakosh support');

  expect(app.services.dialer.dialledNumbers).toEqual([phone]);
});

it('copies the support address on a phone without an email app', async () => {
  const member = await createMember();
  const { email } = await fetchSupportContact(member.httpClient);
  const links = { openUrl: () => Promise.reject(new Error('No URL handler')) };
  const app = await renderProfile(member, { links });

  await pressButton(app, 'Contact support');
  await pressButton(app, 'Email');

  await screen.findByText('Email address copied');
  expect(app.services.clipboard.text).toBe(email);
});

it('signs out after a confirmation', async () => {
  const app = await renderProfile(await createMember());

  await pressButton(app, 'Sign out');
  await pressButton(app, 'Yes, sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  expect(await app.tokenStorage.loadTokens()).toBeNull();
});
