import { expect, it } from 'vitest';
import { getTempoMarking } from './tempoMarking.ts';

it.each([
  [66, 'Largo', 'Adagio'],
  [76, 'Adagio', 'Andante'],
  [108, 'Andante', 'Moderato'],
  [120, 'Moderato', 'Allegro'],
  [168, 'Allegro', 'Presto'],
])('changes at %i BPM from %s to %s', (bpm, expectedBelow, expectedAt) => {
  expect([getTempoMarking(bpm - 1), getTempoMarking(bpm)]).toEqual([expectedBelow, expectedAt]);
});
