import type { KeyStore } from '../../types/keyStore';

/** A browser has no place that is safer than its storage, so keys last only as long as the page. */
export function createKeyStore(): KeyStore {
  const keys = new Map<string, string>();
  return {
    read: async name => keys.get(name) ?? null,
    async write(name, key) {
      keys.set(name, key);
    },
    async remove(name) {
      keys.delete(name);
    },
    clear: async () => keys.clear(),
  };
}
