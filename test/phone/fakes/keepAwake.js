import { NativeModules } from 'react-native';

export const keepAwake = { isActive: false };

NativeModules.ReactNativeKCKeepAwake = {
  activate() {
    keepAwake.isActive = true;
  },
  deactivate() {
    keepAwake.isActive = false;
  },
};
