import { NativeModules, Platform } from 'react-native';

export const DEVICE_SONG = {
  id: '7',
  uri: Platform.select({
    android: 'content://media/external/audio/media/7',
    ios: 'ipod-library://item/item.m4a?id=7',
  }),
  title: 'Harbour Lamps',
  artist: null,
  album: null,
  durationMs: 181_500.5,
};

NativeModules.MediaLibrary = {
  listAssets: async () => ({ assets: [DEVICE_SONG], restrictedCount: 0 }),
  getArtworkUri: async () => null,
};
