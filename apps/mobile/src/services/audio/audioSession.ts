import {
  activateClient,
  applySystemEvent,
  deactivateClient,
  getFocusHolder,
  IDLE_AUDIO_SESSION,
  isActiveOrSuspended,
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
  /** Call when the client stops by itself or by a press. `stop` resolves once it is silent. */
  deactivate(stop?: Promise<void>): void;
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
  /** True while the player is stopping and still holds the focus that the platform is to take. */
  let isFocusHandoverPending = false;
  const handlersByClient = new Map<AudioClientId, AudioClientHandlers>();
  const isDuplicateCommand = createDuplicateCommandFilter();
  const output = createAudioOutput(platform, () => state);
  const notification = createNotificationUpdater(platform, () => state);

  async function interruptClient(id: AudioClientId): Promise<void> {
    await handlersByClient.get(id)?.onInterrupt();
  }

  function addPendingStop(stop: Promise<void>): void {
    pendingStops = Promise.allSettled([pendingStops, stop]).then(() => undefined);
  }

  /** Also waits for the stops that begin meanwhile. */
  async function waitForStops(): Promise<void> {
    const stops = pendingStops;
    await stops;
    if (pendingStops !== stops) await waitForStops();
  }

  /** Resolves when every client that is stopping has stopped. */
  async function applyTransition(transition: AudioSessionTransition): Promise<void> {
    const { clientsToInterrupt = [], clientsToResume = [] } = transition;
    const previousState = state;
    state = transition.state;
    isFocusHandoverPending =
      getFocusHolder(state) === 'platform' &&
      (isFocusHandoverPending || getFocusHolder(previousState) === 'player');

    if (getFocusHolder(previousState) === 'platform' && getFocusHolder(state) !== 'platform') {
      platform.setFocusHeld(false);
    }
    if (needsScreenAwake(previousState) !== needsScreenAwake(state)) {
      platform.setScreenAwake(needsScreenAwake(state));
    }

    for (const id of clientsToInterrupt) addPendingStop(interruptClient(id));
    // A resuming client is active from now, so that an event during the stops reaches it too.
    for (const id of clientsToResume) handlersByClient.get(id)?.onResume?.();
    await waitForStops();

    // Not earlier: a play command in flight would take focus back, which looks like a call.
    if (isFocusHandoverPending) {
      isFocusHandoverPending = false;
      platform.setFocusHeld(true);
    }
    notification.update();
  }

  function releaseOutput(): void {
    output.releaseUnused().catch((error: unknown) => logFailure('release the audio output', error));
  }

  function applyAndRelease(transition: AudioSessionTransition): void {
    applyTransition(transition)
      .then(releaseOutput)
      .catch((error: unknown) => logFailure('update the audio session', error));
  }

  async function activate(id: AudioClientId): Promise<boolean> {
    activationCount++;
    try {
      await applyTransition(activateClient(state, id));
      if (!state.activeClients.includes(id)) {
        // The clients that this start interrupted may have left the output running.
        releaseOutput();
        return false;
      }

      // Requested on every start, because another app may have taken focus for good.
      if (getFocusHolder(state) === 'platform') platform.setFocusHeld(true);
      await (id === 'recorder' ? output.releaseUnused() : output.acquire());
      return state.activeClients.includes(id);
    } catch (error) {
      deactivate(id);
      throw error;
    }
  }

  function deactivate(id: AudioClientId, stop?: Promise<void>): void {
    if (stop) addPendingStop(stop);
    if (isActiveOrSuspended(state, id)) applyAndRelease(deactivateClient(state, id));
  }

  function handleEvent(event: AudioSystemEvent, source: FocusHolder): void {
    if (isDuplicateCommand(event, source)) return;
    applyAndRelease(applySystemEvent(state, event, isFocusHandoverPending ? 'platform' : source));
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
        deactivate: (stop) => deactivate(id, stop),
        setNotificationText: (text) => notification.setText(id, text),
      };
    },
  };
}
