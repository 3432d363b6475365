import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

export const mediaLibraryModule = {
  listAssets: jest.fn(async () => ({ assets: [], restrictedCount: 0 })),
  getArtworkUri: jest.fn(async () => null),
};

NativeModules.MediaLibrary = mediaLibraryModule;
