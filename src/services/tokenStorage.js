import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { createTaskQueue } from '../utils/createTaskQueue';

const KEYCHAIN_ENTRY = { service: 'dawakosh.tokens' };
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

/**
 * The keychain entry is valid only while HAS_SIGNED_IN_KEY is set. A failing
 * keychain therefore rejects only `loadTokens`, and blocks neither sign-out nor
 * sign-in.
 */
export function createTokenStorage() {
  // iOS keeps keychain entries after an uninstall, but deletes this database.
  const installationStorage = createAsyncStorage('installation');
  // A sign-out can start while a refresh is saving its tokens.
  const enqueueTask = createTaskQueue();

  async function clearTokens() {
    await installationStorage.removeItem(HAS_SIGNED_IN_KEY);
    // If this fails, the next launch without a login tries again.
    await Keychain.resetGenericPassword(KEYCHAIN_ENTRY).catch(() => {});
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
    try {
      await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
        ...KEYCHAIN_ENTRY,
        // Background fetch reads the tokens while the phone is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    } catch {
      // The login continues in memory, and its next refresh writes again. Setting
      // HAS_SIGNED_IN_KEY here could validate the entry of a previous account.
      return;
    }
    await installationStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
  }

  return {
    loadTokens: () => enqueueTask(loadTokens),
    saveTokens: tokens => enqueueTask(() => saveTokens(tokens)),
    clearTokens: () => enqueueTask(clearTokens),
  };
}
