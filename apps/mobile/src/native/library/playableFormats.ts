import type { AudioFormatName } from '@tactwell/core/library';
import { Platform } from 'react-native';

const FIRST_API_LEVEL_WITH_FLAC_DECODER = 27;
const COMMON_FORMATS = ['MP3', 'AAC', 'M4A', 'WAV', 'IMA ADPCM'] as const;

/** Returns what AVPlayer or ExoPlayer decodes on every phone with this system version. */
export function getPlayableFormats(): AudioFormatName[] {
  if (Platform.OS !== 'android') return [...COMMON_FORMATS, 'FLAC', 'Apple Lossless', 'AIFF'];

  const formats: AudioFormatName[] = [...COMMON_FORMATS, 'Ogg', 'WebM'];
  return Platform.Version >= FIRST_API_LEVEL_WITH_FLAC_DECODER ? [...formats, 'FLAC'] : formats;
}
