import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createCity, createUser } from '../../dev/testing/factories';
import { fetchCurrentUser } from '../../src/api/me';
import { fillFields, pressButton } from './inputSteps';
import { renderApp } from './renderApp';

export const SAVE_REQUEST = 'PUT /me';

const REQUIRED_TEXT_BY_LABEL = {
  'Your name': 'Meera Kulkarni',
  'Firm name': 'Mula Valley Pharma',
  'Address line': '12 Market Lane',
  'PIN code': '411030',
  'Drug licence number': 'MH-PZ1-000001',
};

export async function fetchSavedFirm(member) {
  return (await fetchCurrentUser(member.httpClient)).firm;
}

export async function chooseCity(app, city) {
  await pressButton(app, 'City');
  await fillFields(app, { 'Search by city name': city.name });
  await pressButton(app, `${city.name}, ${city.state}`);
}

export async function renderFirmSetup() {
  const member = await createUser();
  const app = await renderApp({ member });
  await screen.findByRole('heading', { name: 'Set up your firm' });
  return { app, member };
}

/** Firm setup with valid input in every required field that `textByLabel` does not override. */
export async function renderFilledFirmSetup(textByLabel) {
  const city = await createCity();
  const { app, member } = await renderFirmSetup();
  await fillFields(app, { ...REQUIRED_TEXT_BY_LABEL, ...textByLabel });
  await app.user.press(screen.getByRole('radio', { name: 'Wholesaler' }));
  await chooseCity(app, city);
  await app.user.press(
    screen.getByRole('checkbox', { name: 'I am a licensed trade business' }),
  );
  return { app, member, city };
}

export async function renderProfile(member, options) {
  const app = await renderApp({ member, ...options });
  await app.openTab('Profile');
  return app;
}

export async function renderEditProfile(member) {
  const app = await renderProfile(member);
  await pressButton(app, 'Edit profile');
  return app;
}

export async function submitDeletion(app) {
  await pressButton(app, 'Delete account');
  await fillFields(app, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(app, 'Delete my account');
}

/** Call before rendering. Returns a function that presses Android's back button. */
export function installBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return () => act(() => [...listeners].reverse().some(listener => listener()));
}
