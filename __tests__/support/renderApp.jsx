import { act, render, screen, userEvent } from '@testing-library/react-native';
import WebSocket from 'ws';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeNetwork } from '../../dev/fakes/device';
import {
  createFakeStorage,
  createFakeTokenStorage,
} from '../../dev/fakes/storage';
import { createTokens } from '../../dev/testing/factories';
import App from '../../src/App';
import { APP_API_URL, interceptRequests } from './interceptRequests';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

/**
 * Renders the whole app against the test server. With `member`, it starts signed
 * in, and waits for Home if the member has a firm. Other options replace the
 * fake service of the same name.
 */
export async function renderApp({
  member,
  isOnline = true,
  tokenStorage = createFakeTokenStorage(),
  ...serviceOverrides
} = {}) {
  if (member) {
    await tokenStorage.saveTokens(await createTokens(member.phone));
  }
  const services = createFakeServices({
    apiUrl: APP_API_URL,
    tokenStorage,
    network: createFakeNetwork(isOnline),
    WebSocket,
    initialWindowMetrics: WINDOW_METRICS,
    ...serviceOverrides,
  });
  const interceptor = interceptRequests(services.network);

  // Responses and socket events arrive at any time, so act() cannot wrap them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App services={services} />);
  if (member?.firm && isOnline) {
    await screen.findByRole('tab', { name: 'Search' });
  }
  const user = userEvent.setup();

  async function openTab(label) {
    const name = new RegExp(`^${label}`);
    await user.press(await screen.findByRole('tab', { name }));
  }

  /** A cold start with what the storage and the keychain hold at this moment. */
  async function restart(options) {
    const storage = createFakeStorage({ ...services.storage.entries });
    await screen.unmount();
    return renderApp({ storage, tokenStorage, ...options });
  }

  return {
    ...interceptor,
    services,
    tokenStorage,
    user,
    openTab,
    restart,
    getStoredText: () => JSON.stringify(services.storage.entries),
    setIsOnline: value => act(() => services.network.setIsOnline(value)),
    setIsForeground: value =>
      act(() => services.appState.setIsForeground(value)),
  };
}
