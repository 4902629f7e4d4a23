/** AsyncStorage over `entries`, which is a plain object or `sessionStorage`. */
export function createFakeStorage(entries = {}) {
  async function removeMany(keys) {
    keys.forEach(key => delete entries[key]);
  }

  return {
    entries,
    getAllKeys: async () => Object.keys(entries),
    getItem: async key => entries[key] ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    async setItem(key, value) {
      entries[key] = value;
    },
    removeItem: key => removeMany([key]),
    removeMany,
    clear: () => removeMany(Object.keys(entries)),
  };
}

/** The keychain, as JSON in `entries.tokens`. Reads fail while `isReadable` is false. */
export function createFakeTokenStorage(
  entries = {},
  { isReadable = true } = {},
) {
  const tokenStorage = {
    isReadable,
    async loadTokens() {
      if (!tokenStorage.isReadable) {
        throw new Error('The keychain read failed: isReadable is false.');
      }
      return JSON.parse(entries.tokens ?? 'null');
    },
    async saveTokens(tokens) {
      entries.tokens = JSON.stringify(tokens);
    },
    async clearTokens() {
      delete entries.tokens;
    },
  };
  return tokenStorage;
}
