import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '@/services/Permissions';

const FIRST_API_LEVEL_WITH_MEDIA_PERMISSIONS = 33;

const NATIVE_PERMISSIONS =
  Platform.OS === 'android'
    ? {
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        mediaLibrary:
          Platform.Version >= FIRST_API_LEVEL_WITH_MEDIA_PERMISSIONS
            ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
            : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
      }
    : { microphone: PERMISSIONS.IOS.MICROPHONE, mediaLibrary: PERMISSIONS.IOS.MEDIA_LIBRARY };

export const permissions: Permissions = {
  requestPermission: async (name) => (await request(NATIVE_PERMISSIONS[name])) === RESULTS.GRANTED,
  openSystemSettings: () => openSettings(),
};
