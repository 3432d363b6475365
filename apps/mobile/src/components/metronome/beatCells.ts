import type { BeatPosition } from '@tactwell/core/metronome';
import { spacing } from '@/theme/tokens';

const MAX_CELL_WIDTH = 96;
const MAX_BEATS_WITH_WIDE_GAP = 6;
const SINGLE_BEAT_INSET = 3;

export type BeatCellState = 'idle' | 'active' | 'countInPassed' | 'countInActive';

export interface BeatCellModel {
  beatIndex: number;
  state: BeatCellState;
  x: number;
  width: number;
  /** Shrinks the cell on every side. */
  inset: number;
}

function getCellState(beatIndex: number, position: BeatPosition | null): BeatCellState {
  if (!position || beatIndex > position.beatIndex) return 'idle';
  const isCurrent = beatIndex === position.beatIndex;
  if (position.countInBarCount !== null) return isCurrent ? 'countInActive' : 'countInPassed';
  return isCurrent ? 'active' : 'idle';
}

/** Returns one cell for each beat, equal in width and centred in `rowWidth`. */
export function listBeatCells(
  beatsPerBar: number,
  position: BeatPosition | null,
  rowWidth: number,
): BeatCellModel[] {
  const gap = beatsPerBar > MAX_BEATS_WITH_WIDE_GAP ? spacing.xs : spacing.md;
  const totalGap = gap * (beatsPerBar - 1);
  const width = Math.min((rowWidth - totalGap) / beatsPerBar, MAX_CELL_WIDTH);
  const firstX = (rowWidth - totalGap - width * beatsPerBar) / 2;
  // A bar's only cell is always active, so it alternates in size to show each beat.
  const isShrunk = beatsPerBar === 1 && position !== null && position.barIndex % 2 === 1;

  return Array.from({ length: beatsPerBar }, (_, beatIndex) => ({
    beatIndex,
    state: getCellState(beatIndex, position),
    x: firstX + beatIndex * (width + gap),
    width,
    inset: isShrunk ? SINGLE_BEAT_INSET : 0,
  }));
}
