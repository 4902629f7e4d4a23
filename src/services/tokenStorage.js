import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const KEYCHAIN_ENTRY = { service: 'dawakosh.tokens' };
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

export function createTokenStorage() {
  // iOS keeps keychain entries after an uninstall, but deletes this database.
  const installationStorage = createAsyncStorage('installation');

  async function clearTokens() {
    await installationStorage.removeItem(HAS_SIGNED_IN_KEY);
    await Keychain.resetGenericPassword(KEYCHAIN_ENTRY);
  }

  async function loadTokens() {
    if (!(await installationStorage.getItem(HAS_SIGNED_IN_KEY))) {
      await clearTokens();
      return null;
    }
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? JSON.parse(credentials.password) : null;
  }

  async function saveTokens(tokens) {
    await Promise.all([
      installationStorage.setItem(HAS_SIGNED_IN_KEY, 'true'),
      Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
        ...KEYCHAIN_ENTRY,
        // Background fetch reads the tokens while the phone is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    ]);
  }

  return { loadTokens, saveTokens, clearTokens };
}
