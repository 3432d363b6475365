import type { Song } from '@tactwell/core/library';
import type { SkipDirection } from '@tactwell/core/playback';
import type { UseReservation } from '../plan/usageStore';

/** The search for a song that plays. It lasts until one sounds or playback stops. */
export interface PlaybackAttempt {
  direction: SkipDirection;
  failedSongs: readonly Song[];
  /** The use that a tap spent, which is refunded if no song sounds. */
  reservation?: UseReservation;
}

export const NEW_ATTEMPT: PlaybackAttempt = { direction: 'forward', failedSongs: [] };

export type AttemptOutcome = 'played' | 'stopped';

/** Returns the one message for all of an attempt's failed songs, or null if none failed. */
export function getFailureMessage(
  { failedSongs }: PlaybackAttempt,
  outcome: AttemptOutcome,
): string | null {
  const [firstSong] = failedSongs;
  if (!firstSong) return null;

  const verb = outcome === 'played' ? 'Skipped' : 'Couldn’t play';
  return failedSongs.length === 1
    ? `${verb} “${firstSong.title}”. Its file is unavailable.`
    : `${verb} ${failedSongs.length} songs. Their files are unavailable.`;
}
