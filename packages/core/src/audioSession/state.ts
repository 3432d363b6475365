/** A user of the phone's audio. The recorder runs alone; the other three may run together. */
export type AudioClientId = 'metronome' | 'mixer' | 'player' | 'recorder';

/** Android grants audio focus to one holder: the song player's library or the audio platform. */
export type FocusHolder = 'player' | 'platform';

export interface Suspension {
  cause: 'interruption' | 'recording' | 'remotePause';
  /** The clients that resume when the suspension ends. Never empty. */
  clients: AudioClientId[];
  /** The holder when the suspension began. Only it is told that an interruption has ended. */
  focusHolder: FocusHolder | null;
}

export interface AudioSessionState {
  activeClients: AudioClientId[];
  suspension: Suspension | null;
}

export const IDLE_AUDIO_SESSION: AudioSessionState = { activeClients: [], suspension: null };

/** The clients that play through the audio context and share one notification. */
const CONTEXT_CLIENTS: AudioClientId[] = ['metronome', 'mixer'];

export function getFocusHolder({
  activeClients,
  suspension,
}: AudioSessionState): FocusHolder | null {
  if (activeClients.includes('player')) return 'player';
  if (activeClients.length > 0) return 'platform';
  return suspension?.cause === 'interruption' ? suspension.focusHolder : null;
}

export function isActiveOrSuspended(state: AudioSessionState, client: AudioClientId): boolean {
  return [...state.activeClients, ...(state.suspension?.clients ?? [])].includes(client);
}

export function needsAudioContext({ activeClients }: AudioSessionState): boolean {
  return CONTEXT_CLIENTS.some((client) => activeClients.includes(client));
}

export function needsScreenAwake({ activeClients }: AudioSessionState): boolean {
  return activeClients.includes('metronome') || activeClients.includes('recorder');
}

/**
 * Returns the clients that the notification names. A suspended mix keeps it, because it carries
 * the Play button, and Android cannot start a foreground service again from the background.
 */
export function getNotificationClients(state: AudioSessionState): AudioClientId[] {
  const clients = needsAudioContext(state) ? state.activeClients : state.suspension?.clients;
  return CONTEXT_CLIENTS.filter((client) => clients?.includes(client));
}
