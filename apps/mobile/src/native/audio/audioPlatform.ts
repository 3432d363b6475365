import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { AudioPlatform } from '@/services/audio/AudioPlatform';
import { addAudioSystemListener } from './audioSystemEvents';
import { hideNotification, showNotification } from './playbackNotification';

export const audioPlatform: AudioPlatform = {
  createContext: () => new AudioContext(),
  // The library's default iOS category is playback, which ignores the silent switch.
  setSessionActive: (isActive) => AudioManager.setAudioSessionActivity(isActive),
  setFocusHeld: (isHeld) => AudioManager.observeAudioInterruptions(isHeld),
  showNotification,
  hideNotification,
  setScreenAwake: (isAwake) => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
  addEventListener: addAudioSystemListener,
};
