/** `pattern` matches music-metadata's container and codec names, joined by a space. */
const AUDIO_FORMATS = [
  { name: 'MP3', extension: 'mp3', pattern: /^MPEG .*Layer 3/ },
  { name: 'MP2', extension: 'mp2', pattern: /^MPEG .*Layer 2/ },
  { name: 'AAC', extension: 'aac', pattern: /^ADTS/ },
  { name: 'M4A', extension: 'm4a', pattern: /MPEG-4\/AAC/ },
  { name: 'Apple Lossless', extension: 'm4a', pattern: /ALAC/ },
  // 65534 is WAVE_FORMAT_EXTENSIBLE, the usual header of 24-bit and multichannel PCM.
  { name: 'WAV', extension: 'wav', pattern: /^WAVE (PCM|IEEE_FLOAT|ALAW|MULAW|.*65534)/ },
  { name: 'IMA ADPCM', extension: 'wav', pattern: /^WAVE DVI_ADPCM/ },
  { name: 'AIFF', extension: 'aiff', pattern: /^AIFF/ },
  { name: 'FLAC', extension: 'flac', pattern: /^FLAC/ },
  { name: 'Ogg', extension: 'ogg', pattern: /^Ogg (Vorbis|Opus|FLAC)/ },
  { name: 'WebM', extension: 'webm', pattern: /^EBML\S* (OPUS|VORBIS|AAC)/ },
  { name: 'WMA', extension: 'wma', pattern: /^ASF/ },
] as const;

export type AudioFormat = (typeof AUDIO_FORMATS)[number];
export type AudioFormatName = AudioFormat['name'];

export function findAudioFormat(container = '', codec = ''): AudioFormat | undefined {
  return AUDIO_FORMATS.find(({ pattern }) => pattern.test(`${container} ${codec}`));
}
