import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { createFakeStorage } from '../../dev/fakes/storage';
import { createTokenStorage } from '../../src/services/tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const NEXT_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const KEYCHAIN_ERROR = Object.assign(new Error('Could not access Keystore'), {
  code: 'E_STORAGE_ACCESS_ERROR',
});

let tokenStorage;

beforeEach(async () => {
  let credentials = false;
  Keychain.getGenericPassword.mockImplementation(async () => credentials);
  Keychain.setGenericPassword.mockImplementation(async (username, password) => {
    credentials = { username, password };
  });
  Keychain.resetGenericPassword.mockImplementation(async () => {
    credentials = false;
  });
  createAsyncStorage.mockReturnValue(createFakeStorage());
  tokenStorage = createTokenStorage();
  await tokenStorage.saveTokens(TOKENS);
});

it('rejects when the keychain read fails', async () => {
  Keychain.getGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);

  await expect(tokenStorage.loadTokens()).rejects.toBe(KEYCHAIN_ERROR);
});

it('keeps the tokens after a failed read', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(KEYCHAIN_ERROR);
  await tokenStorage.loadTokens().catch(() => {});

  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

it('signs out although the keychain entry cannot be deleted', async () => {
  Keychain.resetGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

it('resolves saveTokens although the keychain write fails', async () => {
  Keychain.setGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);

  await expect(tokenStorage.saveTokens(NEXT_TOKENS)).resolves.toBeUndefined();
});

it("does not load the previous account's tokens after a failed write", async () => {
  Keychain.resetGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);
  Keychain.setGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);
  await tokenStorage.clearTokens();

  await tokenStorage.saveTokens(NEXT_TOKENS);

  expect(await tokenStorage.loadTokens()).toBeNull();
});

it('stays signed out when clearTokens is called during a save', async () => {
  Keychain.resetGenericPassword.mockRejectedValue(KEYCHAIN_ERROR);

  await Promise.all([
    tokenStorage.saveTokens(NEXT_TOKENS),
    tokenStorage.clearTokens(),
  ]);

  expect(await tokenStorage.loadTokens()).toBeNull();
});
