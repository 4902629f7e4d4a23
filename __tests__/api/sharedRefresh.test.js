import WebSocket from 'ws';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMember, createTokens } from '../../dev/testing/factories';
import { openEventStream } from '../../src/api/eventStream';
import { fetchCurrentUser } from '../../src/api/me';
import { APP_API_URL, interceptRequests } from '../support/interceptRequests';

function waitForFirstEvent(services) {
  return new Promise(resolve => {
    const closeStream = openEventStream(services, {
      onEvent(event) {
        closeStream();
        resolve(event);
      },
      onDisconnect: () => {},
    });
  });
}

it('refreshes once when five requests and the socket meet a rejected token', async () => {
  const member = await createMember();
  const services = createFakeServices({ apiUrl: APP_API_URL, WebSocket });
  const { refreshToken } = await createTokens(member.phone);
  await services.httpClient.session.start({
    accessToken: 'expired',
    refreshToken,
  });
  const { getRequests } = interceptRequests();

  const [event, ...users] = await Promise.all([
    waitForFirstEvent(services),
    ...Array.from({ length: 5 }, () => fetchCurrentUser(services.httpClient)),
  ]);

  expect(event).toEqual({ type: 'ready' });
  expect(users.map(user => user.id)).toEqual(Array(5).fill(member.id));
  expect(getRequests('POST /auth/refresh')).toHaveLength(1);
});
