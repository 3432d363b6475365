import type { AudioSystemEvent } from '@tactwell/core/audioSession';
import { createStore } from 'zustand/vanilla';
import type { AudioPlatform, PlaybackNotification } from '@/services/audio/AudioPlatform';

interface PlatformState {
  isSessionActive: boolean;
  isFocusHeld: boolean;
  isScreenAwake: boolean;
  notification: PlaybackNotification | null;
}

export type SimulatedAudioPlatform = ReturnType<typeof createSimulatedAudioPlatform>;

/** Keeps in `state` what a phone would be told, and raises a phone's events on request. */
export function createSimulatedAudioPlatform(createContext: AudioPlatform['createContext']) {
  const listeners: ((event: AudioSystemEvent) => void)[] = [];
  const state = createStore<PlatformState>(() => ({
    isSessionActive: false,
    isFocusHeld: false,
    isScreenAwake: false,
    notification: null,
  }));

  function setStateAsync(changes: Partial<PlatformState>): Promise<void> {
    state.setState(changes);
    return Promise.resolve();
  }

  /** Registers a listener for every raised event, whichever library a phone would report it to. */
  function addSystemListener(listener: (event: AudioSystemEvent) => void): void {
    listeners.push(listener);
  }

  const platform: AudioPlatform = {
    createContext,
    setSessionActive: (isSessionActive) => setStateAsync({ isSessionActive }),
    setFocusHeld: (isFocusHeld) => state.setState({ isFocusHeld }),
    showNotification: (notification) => setStateAsync({ notification }),
    hideNotification: () => setStateAsync({ notification: null }),
    setScreenAwake: (isScreenAwake) => state.setState({ isScreenAwake }),
    addEventListener(listener) {
      addSystemListener((event) => {
        const isFocusEvent = event.type.startsWith('interruption');
        if (!isFocusEvent || state.getState().isFocusHeld) listener(event);
      });
    },
  };

  function raiseEvent(event: AudioSystemEvent): void {
    for (const listener of listeners) listener(event);
  }

  return { ...platform, state, addSystemListener, raiseEvent };
}
