import type { AudioSystemEvent, FocusHolder } from '@tactwell/core/audioSession';
import { createStore } from 'zustand/vanilla';
import type { AudioPlatform, PlaybackNotification } from '@/services/audio/AudioPlatform';
import type { SongPlayerHandlers } from '@/services/player/SongPlayer';

interface PlatformState {
  isSessionActive: boolean;
  /** Whether the audio platform holds focus, as opposed to the song player or nobody. */
  isFocusHeld: boolean;
  isScreenAwake: boolean;
  notification: PlaybackNotification | null;
}

export type SimulatedAudioPlatform = ReturnType<typeof createSimulatedAudioPlatform>;

/**
 * Keeps in `state` what a phone would be told, and raises a phone's events on request. As on
 * Android, audio focus has one holder. As on iOS, remote commands reach both audio libraries.
 */
export function createSimulatedAudioPlatform(createContext: AudioPlatform['createContext']) {
  const listeners = new Map<FocusHolder, (event: AudioSystemEvent) => void>();
  let playerHandlers: SongPlayerHandlers | undefined;
  let focusHolder: FocusHolder | null = null;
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

  function setFocusHolder(holder: FocusHolder | null): void {
    const previousHolder = focusHolder;
    focusHolder = holder;
    state.setState({ isFocusHeld: holder === 'platform' });
    if (holder && previousHolder && holder !== previousHolder) {
      queueMicrotask(() => listeners.get(previousHolder)?.({ type: 'interruptionBegan' }));
    }
  }

  const platform: AudioPlatform = {
    createContext,
    setSessionActive: (isSessionActive) => setStateAsync({ isSessionActive }),
    setFocusHeld(isHeld) {
      if (isHeld) setFocusHolder('platform');
      else if (focusHolder === 'platform') setFocusHolder(null);
    },
    showNotification: (notification) => setStateAsync({ notification }),
    hideNotification: () => setStateAsync({ notification: null }),
    setScreenAwake: (isScreenAwake) => state.setState({ isScreenAwake }),
    addEventListener: (listener) => listeners.set('platform', listener),
  };

  return {
    ...platform,
    state,
    getFocusHolder: () => focusHolder,
    requestPlayerFocus: () => setFocusHolder('player'),
    pressNext: () => playerHandlers?.onRemoteNext(),
    pressPrevious: () => playerHandlers?.onRemotePrevious(),

    connectPlayer(handlers: SongPlayerHandlers): void {
      playerHandlers = handlers;
      listeners.set('player', handlers.onSystemEvent);
    },

    raiseEvent(event: AudioSystemEvent): void {
      const isFocusEvent = event.type.startsWith('interruption');
      const recipients = [...listeners].filter(([name]) => !isFocusEvent || name === focusHolder);
      for (const [, listener] of recipients) listener(event);
    },
  };
}
