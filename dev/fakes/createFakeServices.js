import { createHttpClient } from '../../src/api/httpClient';
import { createFakeCamera } from './camera';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeDialer,
  createFakeDocumentPicker,
  createFakeLinks,
  createFakeNetwork,
} from './device';
import { createFakePushService } from './pushService';
import { createFakeStorage, createFakeTokenStorage } from './storage';

/** Stand-ins for the device. The HTTP client and the server stay real. */
export function createFakeServices({
  apiUrl,
  tokenStorage = createFakeTokenStorage(),
  ...overrides
}) {
  return {
    config: { apiUrl },
    storage: createFakeStorage(),
    httpClient: createHttpClient({ apiUrl, tokenStorage }),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    WebSocket: globalThis.WebSocket,
    dialer: createFakeDialer(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    documentPicker: createFakeDocumentPicker(),
    pushService: createFakePushService(),
    camera: createFakeCamera(),
    ...overrides,
  };
}
