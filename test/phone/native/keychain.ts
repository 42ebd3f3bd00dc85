const secrets = new Map<string, object>();

export const modules = {
  RNKeychainManager: {
    async setGenericPasswordForOptions({ service }, username, password) {
      secrets.set(service, { service, username, password });
      return { service };
    },
    getGenericPasswordForOptions: async ({ service }) =>
      secrets.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      secrets.delete(service),
    getAllGenericPasswordServices: async () => [...secrets.keys()],
  },
};
