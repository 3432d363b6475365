import {
  activateClient,
  applySystemEvent,
  deactivateClient,
  getFocusHolder,
  IDLE_AUDIO_SESSION,
  needsScreenAwake,
  type AudioClientId,
  type AudioSessionTransition,
  type AudioSystemEvent,
  type FocusHolder,
} from '@tactwell/core/audioSession';
import type { AudioContext } from 'react-native-audio-api';
import { logFailure } from '../logging';
import { createAudioOutput } from './audioOutput';
import type { AudioPlatform } from './AudioPlatform';
import { createDuplicateCommandFilter } from './duplicateCommandFilter';
import { createNotificationUpdater, type NotificationText } from './playbackNotification';

export const AUDIO_START_ERROR_MESSAGE = 'Couldn’t start the sound. End any call and try again.';

export interface AudioClientHandlers {
  /** Stop at once and show it. Do not call `deactivate`, which would also cancel the resume. */
  onInterrupt: () => void | Promise<void>;
  /** Start again through `activate`, without spending a use. */
  onResume?: () => void;
}

export interface AudioClient {
  /**
   * Prepares the phone for this client. Resolves with false if the client was interrupted or
   * deactivated meanwhile, and rejects if the platform refuses.
   */
  activate(): Promise<boolean>;
  /** Call when the client stops by itself or by a press. */
  deactivate(): void;
  setNotificationText(text: NotificationText): void;
}

export interface AudioSession {
  getContext(): AudioContext;
  /** Returns whether any client is starting, sounding or recording. */
  isActive(): boolean;
  /** Returns how many times any client has been started since launch. */
  getActivationCount(): number;
  registerClient(id: AudioClientId, handlers: AudioClientHandlers): AudioClient;
  /** Takes an event that the song player's library reported. */
  handlePlayerEvent(event: AudioSystemEvent): void;
}

/** Applies core's audio-sharing decisions to the clients and to the platform. */
export function createAudioSession(platform: AudioPlatform): AudioSession {
  let state = IDLE_AUDIO_SESSION;
  let pendingStops = Promise.resolve();
  let activationCount = 0;
  const handlersByClient = new Map<AudioClientId, AudioClientHandlers>();
  const isDuplicateCommand = createDuplicateCommandFilter();
  const output = createAudioOutput(platform, () => state);
  const notification = createNotificationUpdater(platform, () => state);

  /** Resolves when the interrupted clients have stopped. */
  async function applyTransition(transition: AudioSessionTransition): Promise<void> {
    const { clientsToInterrupt = [], clientsToResume = [] } = transition;
    const previousState = state;
    state = transition.state;

    if (getFocusHolder(previousState) === 'platform' && getFocusHolder(state) !== 'platform') {
      platform.setFocusHeld(false);
    }
    if (getFocusHolder(previousState) === 'player' && getFocusHolder(state) === 'platform') {
      platform.setFocusHeld(true);
    }
    if (needsScreenAwake(previousState) !== needsScreenAwake(state)) {
      platform.setScreenAwake(needsScreenAwake(state));
    }

    if (clientsToInterrupt.length > 0) {
      const stops = clientsToInterrupt.map(async (id) => handlersByClient.get(id)?.onInterrupt());
      pendingStops = Promise.allSettled([pendingStops, ...stops]).then(() => undefined);
      await pendingStops;
    }
    for (const id of clientsToResume) handlersByClient.get(id)?.onResume?.();
    notification.update();
  }

  function applyAndRelease(transition: AudioSessionTransition): void {
    applyTransition(transition)
      .then(output.releaseUnused)
      .catch((error: unknown) => logFailure('release the audio output', error));
  }

  async function activate(id: AudioClientId): Promise<boolean> {
    activationCount++;
    try {
      await applyTransition(activateClient(state, id));
      // A client that an earlier transition interrupted may still be stopping.
      await pendingStops;
      if (!state.activeClients.includes(id)) return false;

      // Requested on every start, because another app may have taken focus for good.
      if (getFocusHolder(state) === 'platform') platform.setFocusHeld(true);
      await (id === 'recorder' ? output.releaseUnused() : output.acquire());
      return state.activeClients.includes(id);
    } catch (error) {
      applyAndRelease(deactivateClient(state, id));
      throw error;
    }
  }

  function handleEvent(event: AudioSystemEvent, source: FocusHolder): void {
    if (isDuplicateCommand(event, source)) return;
    applyAndRelease(applySystemEvent(state, event, source));
  }

  platform.addEventListener((event) => handleEvent(event, 'platform'));

  return {
    getContext: output.getContext,
    isActive: () => state.activeClients.length > 0,
    getActivationCount: () => activationCount,
    handlePlayerEvent: (event) => handleEvent(event, 'player'),
    registerClient(id, handlers) {
      handlersByClient.set(id, handlers);
      return {
        activate: () => activate(id),
        deactivate: () => applyAndRelease(deactivateClient(state, id)),
        setNotificationText: (text) => notification.setText(id, text),
      };
    },
  };
}
