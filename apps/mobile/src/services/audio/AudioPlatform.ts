import type { AudioSystemEvent } from '@tactwell/core/audioSession';
import type { AudioContext } from 'react-native-audio-api';

export interface PlaybackNotification {
  title: string;
  subtitle: string;
  isPlaying: boolean;
}

/** The operating system's audio facilities. Only the audio session calls these. */
export interface AudioPlatform {
  createContext(): AudioContext;
  /** Activates or deactivates the iOS audio session. Activation stops other apps' audio. */
  setSessionActive(isActive: boolean): Promise<void>;
  /** Requests or abandons Android audio focus. Interruptions are reported only while it is held. */
  setFocusHeld(isHeld: boolean): void;
  /** Shows or updates the notification. On Android it also runs the foreground service. */
  showNotification(notification: PlaybackNotification): Promise<void>;
  hideNotification(): Promise<void>;
  setScreenAwake(isAwake: boolean): void;
  /** Registers a listener for the lifetime of the app. */
  addEventListener(listener: (event: AudioSystemEvent) => void): void;
}
