import { NativeModules } from 'react-native';

const credentialsByService = new Map();

NativeModules.RNKeychainManager = {
  async setGenericPasswordForOptions({ service, storage }, username, password) {
    credentialsByService.set(service, { service, storage, username, password });
    return { service, storage };
  },
  getGenericPasswordForOptions: async ({ service }) => credentialsByService.get(service) ?? false,
  async resetGenericPasswordForOptions({ service }) {
    credentialsByService.delete(service);
    return true;
  },
};
