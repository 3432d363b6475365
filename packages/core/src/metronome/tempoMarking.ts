const TEMPO_MARKINGS = [
  { minBpm: 168, name: 'Presto' },
  { minBpm: 120, name: 'Allegro' },
  { minBpm: 108, name: 'Moderato' },
  { minBpm: 76, name: 'Andante' },
  { minBpm: 66, name: 'Adagio' },
];

export function getTempoMarking(bpm: number): string {
  return TEMPO_MARKINGS.find(({ minBpm }) => bpm >= minBpm)?.name ?? 'Largo';
}
