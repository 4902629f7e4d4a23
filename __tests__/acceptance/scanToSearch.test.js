import { screen } from '@testing-library/react-native';

import {
  createCompany,
  createMedicine,
  createMember,
} from '../../dev/testing/factories';
import { renderApp } from '../support/renderApp';

// Home requests these at times that do not depend on a scan.
const BACKGROUND_REQUESTS = [
  'GET /me',
  'GET /notifications',
  'PUT /me/device-token',
];

function isCausedByScan({ method, path, search }) {
  return !BACKGROUND_REQUESTS.includes(`${method} ${path}${search}`);
}

it('searches for the tapped text and sends nothing else', async () => {
  const company = await createCompany();
  await createMedicine({ name: 'Paracip 500 Tablet', company });
  const { getRequests, openTab, user } = await renderApp({
    member: await createMember(),
  });

  await openTab('Scan');
  await user.press(await screen.findByRole('button', { name: 'PARACIP 500' }));

  expect(await screen.findByText(company.name)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('PARACIP 500')).toBeOnTheScreen();
  expect(getRequests().filter(isCausedByScan)).toMatchObject([
    { method: 'GET', path: '/medicines', query: { q: 'PARACIP 500' } },
  ]);
});
