export const SOUND_IDS = [
  'rain',
  'waves',
  'fire',
  'wind',
  'birds',
  'fan',
  'cafe',
  'whiteNoise',
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export const SOUND_NAMES: Record<SoundId, string> = {
  rain: 'Rain',
  waves: 'Waves',
  fire: 'Fire',
  wind: 'Wind',
  birds: 'Birds',
  fan: 'Fan',
  cafe: 'Café',
  whiteNoise: 'White noise',
};
