import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../dev/testing/factories';
import { renderCompose } from '../support/feedSteps';
import { findButton, pressButton } from '../support/inputSteps';
import { signIn } from '../support/signInSteps';

const DRAFT_TEXT = 'Insulin pens arrive on Monday';

/** Stores a draft and an offline cache, then restarts with a failing keychain. */
async function renderRestoreError(restartOptions) {
  const member = await createMember();
  const firstApp = await renderCompose(member, DRAFT_TEXT);
  await waitFor(() => expect(firstApp.getStoredText()).toContain(DRAFT_TEXT));
  firstApp.tokenStorage.isReadable = false;
  const app = await firstApp.restart(restartOptions);
  await screen.findByText('Could not open your account');
  return { app, member };
}

async function signOut(app) {
  await pressButton(app, 'Sign in again');
  await pressButton(app, 'Yes, sign out');
}

async function openCompose(app) {
  await app.openTab('Feed');
  await pressButton(app, 'New post');
  return screen.findByLabelText('Your update');
}

it('restores the draft when a retry succeeds', async () => {
  const { app } = await renderRestoreError();
  app.tokenStorage.isReadable = true;

  await pressButton(app, 'Try again');

  expect(await openCompose(app)).toHaveDisplayValue(DRAFT_TEXT);
});

it('opens Home from the offline cache when a retry succeeds offline', async () => {
  const { app } = await renderRestoreError({ isOnline: false });
  app.tokenStorage.isReadable = true;

  await pressButton(app, 'Try again');

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
});

it('keeps the draft for the next launch', async () => {
  const { app } = await renderRestoreError();
  app.tokenStorage.isReadable = true;

  const restartedApp = await app.restart();

  expect(await openCompose(restartedApp)).toHaveDisplayValue(DRAFT_TEXT);
});

it('reports a retry that fails', async () => {
  const { app } = await renderRestoreError();

  await pressButton(app, 'Try again');

  expect(await screen.findByText('That did not work')).toBeOnTheScreen();
});

it('erases nothing before the sign-out is confirmed', async () => {
  const { app } = await renderRestoreError();

  await pressButton(app, 'Sign in again');

  await findButton('Yes, sign out');
  expect(app.getStoredText()).toContain(DRAFT_TEXT);
});

it('allows a new sign-in while reads keep failing', async () => {
  const { app, member } = await renderRestoreError();

  await signOut(app);
  await signIn(app, member.phone);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
});

it('leaves the next account neither the draft nor the cache', async () => {
  const nextMember = await createMember();
  const { app, member } = await renderRestoreError();
  expect(app.getStoredText()).toContain(member.id);

  await signOut(app);
  await signIn(app, nextMember.phone);

  expect(await openCompose(app)).toHaveDisplayValue('');
  expect(app.getStoredText()).not.toContain(member.id);
});

it('clears the notification tray on sign-out', async () => {
  const { app } = await renderRestoreError();
  const { emitNotification, tray } = app.services.pushService;
  await emitNotification({ id: 'comment', title: 'New comment' });

  await signOut(app);

  await waitFor(() => expect(tray.notifications).toEqual([]));
});
