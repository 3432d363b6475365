import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'Headphones.onDisconnected';

if (Platform.OS === 'android') {
  NativeModules.Headphones = {
    onDisconnected: (listener) => DeviceEventEmitter.addListener(EVENT_NAME, listener),
  };
}

export function emitHeadphonesDisconnected() {
  DeviceEventEmitter.emit(EVENT_NAME);
}
