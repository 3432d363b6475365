const DOUBLE_TAP_WINDOW_MS = 500;

export interface SongTap {
  songId: string;
  timeMs: number;
}

export function isDoubleTap(previous: SongTap | undefined, tap: SongTap): boolean {
  return (
    previous?.songId === tap.songId &&
    Math.abs(tap.timeMs - previous.timeMs) <= DOUBLE_TAP_WINDOW_MS
  );
}
