import type { Song } from '@tactwell/core/library';
import type { SkipDirection } from '@tactwell/core/playback';
import type { UseReservation } from '../plan/usageStore';

/** The search for a song that plays. It lasts until one sounds or playback stops. */
export interface PlaybackAttempt {
  direction: SkipDirection;
  failedSongsById: Map<string, Song>;
  /** The uses of the taps since a song last sounded. They are refunded if none does. */
  reservations: UseReservation[];
}

export function createAttempt(
  direction: SkipDirection = 'forward',
  reservations: UseReservation[] = [],
): PlaybackAttempt {
  return { direction, failedSongsById: new Map(), reservations };
}

export type AttemptOutcome = 'played' | 'stopped';

/** Returns the one message for all of an attempt's failed songs, or null if none failed. */
export function getFailureMessage(
  { failedSongsById }: PlaybackAttempt,
  outcome: AttemptOutcome,
): string | null {
  const [firstSong] = failedSongsById.values();
  if (!firstSong) return null;

  const verb = outcome === 'played' ? 'Skipped' : 'Couldn’t play';
  return failedSongsById.size === 1
    ? `${verb} “${firstSong.title}”. Its file is unavailable.`
    : `${verb} ${failedSongsById.size} songs. Their files are unavailable.`;
}
