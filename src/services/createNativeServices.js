import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createHttpClient } from '../api/httpClient';
import { createAppState } from './appState';
import { createCamera } from './camera';
import { createDialer } from './dialer';
import { pickSpreadsheet } from './documentPicker';
import { createNetwork } from './network';
import { createPushService } from './pushService';
import { createTokenStorage } from './tokenStorage';

export function createNativeServices() {
  const apiUrl = Config.API_URL;
  const storage = createAsyncStorage('userData');
  const httpClient = createHttpClient({
    apiUrl,
    tokenStorage: createTokenStorage(),
  });

  return {
    config: { apiUrl },
    storage,
    httpClient,
    network: createNetwork(),
    appState: createAppState(),
    WebSocket,
    initialWindowMetrics,
    dialer: createDialer(Linking),
    clipboard: { copyText: text => Clipboard.setString(text) },
    links: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    documentPicker: { pickSpreadsheet },
    pushService: createPushService({ storage, httpClient }),
    camera: createCamera(),
  };
}
