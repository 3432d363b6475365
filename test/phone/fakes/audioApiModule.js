// react-native-audio-api's TurboModule and event emitter. Its engine is faked in audioEngine.js.

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const SAMPLE_RATE = 48_000;

export const audioSystem = { isSessionActive: false, isFocusHeld: false, notification: null };
export const sessionOptions = { category: 'playback', mode: 'default', notifiesOthers: true };

let hasShownNotification = false;
const subscriptions = [];

NativeModules.AudioAPIModule = {
  install: () => true,
  getDevicePreferredSampleRate: () => SAMPLE_RATE,
  setAudioSessionOptions(category, mode, _options, _allowsHaptics, notifiesOthers) {
    Object.assign(sessionOptions, { category, mode, notifiesOthers });
  },
  async setAudioSessionActivity(isActive) {
    audioSystem.isSessionActive = isActive;
  },
  observeAudioInterruptions(_focusType, isEnabled) {
    audioSystem.isFocusHeld = isEnabled;
  },
  async showNotification(_type, _key, { control, enabled, ...metadata }) {
    const controls = { ...audioSystem.notification?.controls };
    if (control) controls[control] = enabled;
    audioSystem.notification = { ...audioSystem.notification, ...metadata, controls };
    hasShownNotification = true;
    return { success: true };
  },
  async hideNotification() {
    if (Platform.OS === 'ios' && !hasShownNotification) {
      return { success: false, error: 'Failed to hide notification' };
    }
    audioSystem.notification = null;
    return { success: true };
  },
  isNotificationActive: async () => audioSystem.notification !== null,
};

globalThis.AudioEventEmitter = {
  addAudioEventListener(name, listener) {
    subscriptions.push(DeviceEventEmitter.addListener(`AudioAPI.${name}`, listener));
    return String(subscriptions.length);
  },
  removeAudioEventListener(_name, subscriptionId) {
    subscriptions[Number(subscriptionId) - 1].remove();
  },
};

export function emitAudioEvent(name, payload = {}) {
  DeviceEventEmitter.emit(`AudioAPI.${name}`, payload);
}
