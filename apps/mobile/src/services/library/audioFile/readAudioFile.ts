import { findAudioFormat, type AudioFormat } from '@tactwell/core/library';
import { cleanTags, type SongTags } from '@tactwell/core/tags';
import type { IFormat, IPicture } from 'music-metadata';
import type { ByteSource } from './byteSource';
import { measureFlacDuration } from './flacStream';
import { findMpegFrame, measureMpegDuration } from './mpegStream';
import { measureOggDuration } from './oggStream';
import { findStreamStart, parseMetadata } from './parseMetadata';

export interface AudioFileInfo {
  /** Undefined for audio in a format that the app does not know. */
  format: AudioFormat | undefined;
  tags: SongTags;
  durationMs: number;
  artwork: { bytes: Uint8Array; extension: string } | undefined;
}

/** Returns the seconds of audio that the file holds, which its header may overstate. */
async function measureDuration(source: ByteSource, streamStart: number, format: IFormat) {
  const { container = '', duration = 0, bitrate = 0 } = format;
  if (/^(MPEG|ADTS)/.test(container)) {
    const firstFrame = await findMpegFrame(source, streamStart);
    return firstFrame ? measureMpegDuration(source, firstFrame) : 0;
  }
  if (/^(WAVE|AIFF)/.test(container)) return Math.min(duration, (source.size * 8) / bitrate);
  if (container === 'FLAC') return measureFlacDuration(source, streamStart, format);
  if (container === 'Ogg') return measureOggDuration(source, format);
  return duration;
}

function selectArtwork(pictures: IPicture[] = []): AudioFileInfo['artwork'] {
  const picture = pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0];
  if (!picture) return undefined;
  return { bytes: picture.data, extension: picture.format === 'image/png' ? 'png' : 'jpg' };
}

/** Rejects if `source` holds no readable audio. `fileName` is only the fallback title. */
export async function readAudioFile(source: ByteSource, fileName: string): Promise<AudioFileInfo> {
  const streamStart = await findStreamStart(source);
  const { format, common } = await parseMetadata(source, streamStart);
  const durationMs = Math.round((await measureDuration(source, streamStart, format)) * 1000);
  if (!Number.isSafeInteger(durationMs) || durationMs <= 0) {
    throw new Error(`Invalid duration: ${durationMs} ms`);
  }

  return {
    format: findAudioFormat(format.container, format.codec),
    tags: cleanTags(common, fileName),
    durationMs,
    artwork: selectArtwork(common.picture),
  };
}
