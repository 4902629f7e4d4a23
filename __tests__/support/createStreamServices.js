import { createFakeAppState } from '../../dev/fakes/device';
import { createFakeTokenStorage } from '../../dev/fakes/storage';
import { createLoginSession } from '../../src/api/loginSession';

/** The services of a signed-in user, with sockets whose server side the test scripts. */
export async function createStreamServices() {
  const sockets = [];

  class FakeWebSocket {
    sentMessages = [];
    isClosed = false;
    createdAt = Date.now();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
    send(message) {
      this.sentMessages.push(JSON.parse(message));
    }
    close() {
      this.isClosed = true;
    }
    acceptConnection() {
      this.onopen();
      this.emitEvent({ type: 'ready' });
    }
    emitEvent(event) {
      this.onmessage({ data: JSON.stringify(event) });
    }
    dropConnection(code = 1006) {
      this.onclose({ code });
    }
  }

  const exchangeRefreshToken = jest
    .fn()
    .mockResolvedValue({ accessToken: 'access-2', refreshToken: 'refresh-2' });
  const session = createLoginSession({
    tokenStorage: createFakeTokenStorage(),
    exchangeRefreshToken,
  });
  await session.start({ accessToken: 'access-1', refreshToken: 'refresh-1' });

  const services = {
    config: { apiUrl: 'https://api.example.com' },
    appState: createFakeAppState(),
    WebSocket: FakeWebSocket,
    httpClient: { session },
  };
  return { services, sockets, session, exchangeRefreshToken };
}
