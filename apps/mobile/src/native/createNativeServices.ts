import { storeBilling } from '@tactwell/store-billing';
import { getVersion } from 'react-native-device-info';
import type { Services } from '@/services/Services';
import { createAccountServices } from './account/createAccountServices';
import { createAudioPlatform } from './audio/audioPlatform';
import { buildConfig } from './buildConfig';
import { createId } from './createId';
import { createStorage } from './createStorage';
import { openInAppBrowser } from './inAppBrowser';
import { createLibraryServices } from './library/createLibraryServices';
import { resolveAudioAsset } from './mixer/resolveAudioAsset';
import { permissions } from './permissions';
import { createNativeSongPlayer } from './player/nativeSongPlayer';
import { createRecognitionServices } from './recognition/createRecognitionServices';

export function createNativeServices(): Services {
  return {
    config: { ...buildConfig, version: getVersion() },
    storage: createStorage(),
    audioPlatform: createAudioPlatform(),
    songPlayer: createNativeSongPlayer(),
    billing: storeBilling,
    permissions,
    fetch,
    resolveAudioAsset,
    openInAppBrowser,
    createId,
    getCurrentDate: () => new Date(),
    ...createLibraryServices(),
    ...createRecognitionServices(),
    ...createAccountServices(),
  };
}
