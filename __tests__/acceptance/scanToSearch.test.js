import { screen, waitFor } from '@testing-library/react-native';

import {
  createCompany,
  createMedicine,
  createMember,
} from '../../dev/testing/factories';
import { renderApp } from '../support/renderApp';

// A socket that connects causes refetches at random times, unrelated to a scan.
class PendingWebSocket {
  close() {}
}

it('searches for the tapped text and sends nothing else', async () => {
  const company = await createCompany();
  await createMedicine({ name: 'Paracip 500 Tablet', company });
  const { getRequests, openTab, user } = await renderApp({
    member: await createMember(),
    WebSocket: PendingWebSocket,
  });
  await waitFor(() => {
    expect(getRequests('GET /notifications')).toHaveLength(1);
    expect(getRequests('PUT /me/device-token')).toHaveLength(1);
  });
  const startupRequestCount = getRequests().length;

  await openTab('Scan');
  await user.press(await screen.findByRole('button', { name: 'PARACIP 500' }));

  expect(await screen.findByText(company.name)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('PARACIP 500')).toBeOnTheScreen();
  expect(getRequests().slice(startupRequestCount)).toMatchObject([
    { method: 'GET', path: '/medicines', query: { q: 'PARACIP 500' } },
  ]);
});
