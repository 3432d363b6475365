import type { AudioSystemEvent } from './events.ts';
import {
  getFocusHolder,
  type AudioClientId,
  type AudioSessionState,
  type FocusHolder,
  type Suspension,
} from './state.ts';

export interface AudioSessionTransition {
  state: AudioSessionState;
  clientsToInterrupt?: AudioClientId[];
  clientsToResume?: AudioClientId[];
}

/** The metronome and the recorder never restart without a press. */
const RESUMABLE_CLIENTS: AudioClientId[] = ['player', 'mixer'];

function omitClient(clients: AudioClientId[], omitted: AudioClientId): AudioClientId[] {
  return clients.filter((client) => client !== omitted);
}

function removeFromSuspension(
  suspension: Suspension | null,
  client: AudioClientId,
): Suspension | null {
  if (!suspension) return null;
  const clients = omitClient(suspension.clients, client);
  return clients.length > 0 ? { ...suspension, clients } : null;
}

/** Suspends the resumable clients that are active or that wait for the recorder. */
function createSuspension(state: AudioSessionState, cause: Suspension['cause']): Suspension | null {
  const { activeClients, suspension } = state;
  const candidates = suspension?.cause === 'recording' ? suspension.clients : activeClients;
  const clients = RESUMABLE_CLIENTS.filter((client) => candidates.includes(client));
  return clients.length > 0 ? { cause, clients, focusHolder: getFocusHolder(state) } : suspension;
}

/** Interrupts every client that makes sound. The recorder continues. */
function silenceOutput(
  { activeClients }: AudioSessionState,
  suspension: Suspension | null,
): AudioSessionTransition {
  return {
    state: { activeClients: activeClients.filter((client) => client === 'recorder'), suspension },
    clientsToInterrupt: omitClient(activeClients, 'recorder'),
  };
}

function resumeSuspended(state: AudioSessionState): AudioSessionTransition {
  return { state: { ...state, suspension: null }, clientsToResume: state.suspension?.clients };
}

export function activateClient(
  state: AudioSessionState,
  client: AudioClientId,
): AudioSessionTransition {
  const otherClients = omitClient(state.activeClients, client);
  // The system may never report the end of an interruption, so any start ends it.
  const previousSuspension = state.suspension?.cause === 'interruption' ? null : state.suspension;
  if (client === 'recorder') {
    const suspension = createSuspension({ ...state, suspension: previousSuspension }, 'recording');
    return { state: { activeClients: [client], suspension }, clientsToInterrupt: otherClients };
  }

  const suspension = removeFromSuspension(previousSuspension, client);
  return {
    state: {
      activeClients: [...omitClient(otherClients, 'recorder'), client],
      suspension: suspension?.cause === 'remotePause' ? suspension : null,
    },
    clientsToInterrupt: otherClients.filter((other) => other === 'recorder'),
    clientsToResume: suspension?.cause === 'recording' ? suspension.clients : [],
  };
}

export function deactivateClient(
  state: AudioSessionState,
  client: AudioClientId,
): AudioSessionTransition {
  const nextState = {
    activeClients: omitClient(state.activeClients, client),
    suspension: removeFromSuspension(state.suspension, client),
  };
  const endsRecording = client === 'recorder' && state.suspension?.cause === 'recording';
  return endsRecording ? resumeSuspended(nextState) : { state: nextState };
}

/** `source` is the library that reported `event`. */
export function applySystemEvent(
  state: AudioSessionState,
  event: AudioSystemEvent,
  source: FocusHolder,
): AudioSessionTransition {
  // The other library loses and regains focus to the holder, which is no interruption.
  const isFromFocusHolder = source === getFocusHolder(state);

  switch (event.type) {
    case 'interruptionBegan':
      if (!isFromFocusHolder) return { state };
      return {
        state: { activeClients: [], suspension: createSuspension(state, 'interruption') },
        clientsToInterrupt: state.activeClients,
      };
    case 'interruptionEnded':
      if (!isFromFocusHolder || state.suspension?.cause !== 'interruption') return { state };
      return event.shouldResume
        ? resumeSuspended(state)
        : { state: { ...state, suspension: null } };
    case 'headphonesDisconnected':
      return silenceOutput(state, null);
    case 'remotePause':
      return silenceOutput(state, createSuspension(state, 'remotePause'));
    case 'remotePlay':
      return state.suspension ? resumeSuspended(state) : { state, clientsToResume: ['player'] };
    case 'remoteToggle': {
      const isSounding = omitClient(state.activeClients, 'recorder').length > 0;
      return applySystemEvent(state, { type: isSounding ? 'remotePause' : 'remotePlay' }, source);
    }
    case 'notificationDismissed':
      return { state: { ...state, suspension: removeFromSuspension(state.suspension, 'mixer') } };
  }
}
