import { randomLcg } from 'd3-random';

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** The amplitude of each harmonic, from the fundamental upwards. */
  harmonicAmplitudes: number[];
}

const BEATS_PER_BAR = 4;
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const OCTAVE_DEGREES = MAJOR_SCALE_SEMITONES.length;
const TRIAD_DEGREES = [0, 2, 4];
const CHORD_ROOT_DEGREES = [0, 0, 1, 2, 3, 3, 4, 4, 5, 5];
const MELODY_STEP_DEGREES = [-3, -2, -1, -1, 0, 1, 1, 2, 3];

/** Composes a melody over arpeggios and a bass line, bar by bar. */
export function composeTune(seed: number, durationSeconds: number): Note[] {
  // A generator's first values are close for consecutive seeds, so the seed is scrambled.
  const random = randomLcg(Math.imul(seed + 1, 0x9e3779b1) >>> 0);
  const pickValue = (values: number[]) => values[Math.floor(random() * values.length)] ?? 0;

  const beatSeconds = 60 / (84 + random() * 56);
  const tonicHz = 196 * 2 ** random();
  const notes: Note[] = [];

  function getFrequencyHz(degree: number): number {
    const octave = Math.floor(degree / OCTAVE_DEGREES);
    const semitones = MAJOR_SCALE_SEMITONES[degree - octave * OCTAVE_DEGREES] ?? 0;
    return tonicHz * 2 ** (octave + semitones / 12);
  }

  /** Returns a function that fills a bar with notes of one timbre. */
  function createVoice(gain: number, harmonicCount: number, noteLengthsInBeats: number[]) {
    const timbre = Array.from(
      { length: harmonicCount },
      (_, index) => (gain * (0.5 + random() / 2)) / (index + 1),
    );
    return (barIndex: number, getNextDegree: () => number) => {
      for (let beat = 0; beat < BEATS_PER_BAR;) {
        const beatCount = Math.min(pickValue(noteLengthsInBeats), BEATS_PER_BAR - beat);
        const velocity = 0.7 + random() * 0.3;
        notes.push({
          startSeconds: (barIndex * BEATS_PER_BAR + beat) * beatSeconds,
          durationSeconds: (beatCount + 0.5) * beatSeconds,
          frequencyHz: getFrequencyHz(getNextDegree()),
          harmonicAmplitudes: timbre.map((amplitude) => amplitude * velocity),
        });
        beat += beatCount;
      }
    };
  }

  const addBassBar = createVoice(0.16, 4, [1, 1.5, 2]);
  const addArpeggioBar = createVoice(0.1, 4, [0.5]);
  const addMelodyBar = createVoice(0.2, 5, [0.25, 0.5, 0.5, 0.75, 1, 1.5]);

  for (let barIndex = 0; barIndex * BEATS_PER_BAR * beatSeconds < durationSeconds; barIndex++) {
    const rootDegree = barIndex % 8 === 0 ? 0 : pickValue(CHORD_ROOT_DEGREES);
    let melodyDegree = ((rootDegree + pickValue(TRIAD_DEGREES)) % OCTAVE_DEGREES) + OCTAVE_DEGREES;

    addBassBar(barIndex, () => rootDegree - 2 * OCTAVE_DEGREES + pickValue([0, 0, 4, 7]));
    addArpeggioBar(barIndex, () => rootDegree + pickValue(TRIAD_DEGREES));
    addMelodyBar(barIndex, () => {
      const degree = melodyDegree;
      melodyDegree += pickValue(MELODY_STEP_DEGREES);
      return degree;
    });
  }
  return notes;
}
