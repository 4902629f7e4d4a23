import { createRoot } from 'react-dom/client';

import App from '../../src/App';
import { createFakeCamera } from '../fakes/camera';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  createFakeDialer,
  createFakeDocumentPicker,
  createFakeLinks,
} from '../fakes/device';
import { createFakeStorage, createFakeTokenStorage } from '../fakes/storage';

function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

// Browser tests set `fakeOptions` before the page loads, then use `fakeServices`.
const { camera, hasTelephony = false, keychain } = window.fakeOptions ?? {};
const services = createFakeServices({
  apiUrl: `${location.origin}/api`,
  // Each tab has its own sessionStorage, so two tabs can be different firms.
  storage: createFakeStorage(sessionStorage),
  tokenStorage: createFakeTokenStorage(sessionStorage, keychain),
  dialer: createFakeDialer({ hasTelephony }),
  links: { ...createFakeLinks(), openUrl: async url => window.open(url) },
  documentPicker: createFakeDocumentPicker(chooseFile),
  camera: createFakeCamera(camera),
});
window.fakeServices = services;
window.addEventListener('online', () => services.network.setIsOnline(true));
window.addEventListener('offline', () => services.network.setIsOnline(false));

// A phone has its fonts before the first frame, and keeps them when offline.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')).render(<App services={services} />);
