import { NativeModules } from 'react-native';

NativeModules.MediaLibrary = {
  listAssets: async () => ({ assets: [], restrictedCount: 0 }),
  getArtworkUri: async () => null,
};
