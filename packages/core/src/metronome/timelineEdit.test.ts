import { describe, expect, it } from 'vitest';
import { DEFAULT_METRONOME_SETTINGS } from './settings.ts';
import { createTimeline, getBeatPosition } from './timeline.ts';
import { editTimeline } from './timelineEdit.ts';

const SAMPLE_RATE = 48_000;

const changeAt = (seconds, changes) => ({ seconds, edit: { type: 'change', changes } });
const loadPresetAt = (seconds, changes) => ({
  seconds,
  edit: { type: 'replace', pattern: { ...DEFAULT_METRONOME_SETTINGS, ...changes } },
});

/** Plays 120 BPM in 4/4, as modified by `settings`, and returns the first `beatCount` beats. */
function playBeats(beatCount, edits, settings = {}) {
  let timeline = createTimeline({ ...DEFAULT_METRONOME_SETTINGS, ...settings }, 0, SAMPLE_RATE);
  const pendingEdits = [...edits];
  const beats = [];
  for (let frame = 0; beats.length < beatCount; frame += SAMPLE_RATE / 1000) {
    if (pendingEdits[0]?.seconds * SAMPLE_RATE <= frame + 0.5) {
      timeline = editTimeline(timeline, pendingEdits.shift().edit, frame);
    }
    const position = getBeatPosition(timeline, frame);
    if (position.frame !== beats.at(-1)?.frame) beats.push(position);
  }
  return beats;
}

const getTimes = (beats) => beats.map(({ frame }) => frame / SAMPLE_RATE);
const getBeatNumbers = (beats) => beats.map(({ beatIndex }) => beatIndex + 1);
const getSounds = (beats) => beats.map(({ pattern }) => pattern.clickSound);

describe('a beat-level edit', () => {
  it('takes effect on the next beat', () => {
    expect(getTimes(playBeats(4, [changeAt(0.2, { bpm: 60 })]))).toEqual([0, 0.5, 1.5, 2.5]);
  });

  it('uses a beat that is exactly 100 ms away', () => {
    expect(getTimes(playBeats(3, [changeAt(0.4, { bpm: 60 })]))).toEqual([0, 0.5, 1.5]);
  });

  it('skips a beat that is less than 100 ms away', () => {
    expect(getTimes(playBeats(4, [changeAt(0.401, { bpm: 60 })]))).toEqual([0, 0.5, 1, 2]);
  });

  it('continues the bar and beat count', () => {
    const beats = playBeats(10, [changeAt(2.7, { bpm: 200 })]);
    expect(beats.at(-1)).toMatchObject({ barIndex: 2, beatIndex: 1 });
  });
});

describe('a bar-level edit', () => {
  it('takes effect on the next bar', () => {
    const beats = playBeats(8, [changeAt(0.6, { beatsPerBar: 3 })]);
    expect(getBeatNumbers(beats)).toEqual([1, 2, 3, 4, 1, 2, 3, 1]);
  });

  it('is superseded by a later choice', () => {
    const edits = [changeAt(0.6, { beatsPerBar: 3 }), changeAt(1.2, { beatsPerBar: 2 })];
    expect(getBeatNumbers(playBeats(7, edits))).toEqual([1, 2, 3, 4, 1, 2, 1]);
  });

  it('moves with a tempo change made while it waits', () => {
    const beats = playBeats(8, [changeAt(0.6, { beatsPerBar: 3 }), changeAt(0.7, { bpm: 60 })]);
    expect(getTimes(beats.filter(({ beatIndex }) => beatIndex === 0))).toEqual([0, 3, 6]);
  });
});

describe('a preset load', () => {
  it('discards a pending edit', () => {
    const beats = playBeats(6, [changeAt(0.1, { bpm: 60 }), loadPresetAt(0.2, { bpm: 240 })]);
    expect(getTimes(beats)).toEqual([0, 0.5, 1, 1.5, 2, 2.25]);
  });

  it('keeps waiting for its bar after a tempo change', () => {
    const edits = [loadPresetAt(0.1, { clickSound: 'beep' }), changeAt(0.2, { bpm: 60 })];
    expect(getSounds(playBeats(5, edits))).toEqual(['wood', 'wood', 'wood', 'wood', 'beep']);
  });
});

describe('a count-in', () => {
  const countIn = { beatsPerBar: 3, subdivision: 3, countInBars: 2 };

  it('plays whole bars before bar 1', () => {
    const beats = playBeats(7, [], countIn);
    expect(beats[5]).toMatchObject({ countInBarCount: 2, barIndex: 1, beatIndex: 2 });
    expect(beats[6]).toMatchObject({ countInBarCount: null, barIndex: 0, frame: 3 * SAMPLE_RATE });
  });

  it('changes tempo on the next beat', () => {
    const beats = playBeats(7, [changeAt(1.6, { bpm: 60 })], countIn);
    expect(getTimes(beats)).toEqual([0, 0.5, 1, 1.5, 2, 3, 4]);
  });

  it('defers every other change to bar 1', () => {
    const beats = playBeats(7, [changeAt(0.2, { clickSound: 'beep', beatsPerBar: 5 })], countIn);
    expect(getSounds(beats)).toEqual([...Array(6).fill('wood'), 'beep']);
  });
});
