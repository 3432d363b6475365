import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { AudioPlatform } from '@/services/audio/AudioPlatform';
import { addAudioSystemListener } from './audioSystemEvents';
import { hideNotification, showNotification } from './playbackNotification';

export function createAudioPlatform(): AudioPlatform {
  // This stores the options without activating the session.
  AudioManager.setAudioSessionOptions({
    // The playback category ignores the silent switch.
    iosCategory: 'playback',
    iosMode: 'default',
    // Otherwise the music of the app that was interrupted would restart at every Stop or Pause.
    iosNotifyOthersOnDeactivation: false,
  });

  return {
    createContext: () => new AudioContext(),
    setSessionActive: (isActive) => AudioManager.setAudioSessionActivity(isActive),
    setFocusHeld: (isHeld) => AudioManager.observeAudioInterruptions(isHeld),
    showNotification,
    hideNotification,
    setScreenAwake: (isAwake) => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
    addEventListener: addAudioSystemListener,
  };
}
