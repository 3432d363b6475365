import type { AudioSystemEvent } from '@tactwell/core/audioSession';

/** A song as the phone's player and the lock screen need it. */
export interface Track {
  songId: string;
  uri: string;
  title: string;
  artist: string;
  album: string | undefined;
  artworkUri: string | undefined;
  durationMs: number;
}

export interface SongPlayerStatus {
  /** The current track's song, or null if the player is empty. */
  songId: string | null;
  /** `idle` covers paused and loading. `ended` means that there was no next track to advance to. */
  state: 'idle' | 'playing' | 'ended' | 'failed';
  positionMs: number;
}

export interface SongPlayerHandlers {
  /** Called when the status may have changed, and periodically while a track plays. */
  onStatusChange: () => void;
  onSystemEvent: (event: AudioSystemEvent) => void;
  onRemoteNext: () => void;
  onRemotePrevious: () => void;
  onRemoteSeek: (positionMs: number) => void;
}

/**
 * The phone's player. It holds a current and a next track, and advances by itself.
 * Run one command at a time, beginning with `setUp`.
 */
export interface SongPlayer {
  /** Registers `handlers` for the lifetime of the app. */
  registerHandlers(handlers: SongPlayerHandlers): void;
  /** On Android it starts a service, and rejects if the app is in the background. */
  setUp(): Promise<void>;
  getStatus(): Promise<SongPlayerStatus>;
  /** Replaces all tracks and stays playing or paused. A bad file shows only in the status. */
  loadTrack(track: Track): Promise<void>;
  setNextTrack(track: Track | undefined): Promise<void>;
  /** Changes what the lock screen shows for the current track. */
  updateMetadata(track: Track): Promise<void>;
  /** While on, the current track restarts at its end instead of advancing. */
  setRepeat(isRepeating: boolean): Promise<void>;
  /** Requests audio focus, and rejects if it is denied. No other command requests it. */
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  /** Removes all tracks and the lock screen entry. */
  clearTracks(): Promise<void>;
}
