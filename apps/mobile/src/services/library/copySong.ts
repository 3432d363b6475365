import type { AudioFormatName, Song } from '@tactwell/core/library';
import { logFailure } from '../logging';
import type { Services } from '../Services';
import { createByteSource } from './audioFile/byteSource';
import { readAudioFile, type AudioFileInfo } from './audioFile/readAudioFile';
import type { FileStorage, PickedFile } from './LibraryServices';
import { getSongDirectory } from './songDirectories';

export type SkipReason =
  | { type: 'empty' | 'tooLarge' | 'duplicate' | 'unreadable' | 'copyFailed' | 'saveFailed' }
  | { type: 'unplayable'; formatName: AudioFormatName | undefined };

type CopyResult = { type: 'copied'; song: Song } | SkipReason;

interface CopyOptions {
  songId: string;
  existingSongs: readonly Song[];
  services: Pick<Services, 'fileStorage' | 'playableFormats' | 'getCurrentDate'>;
}

/** On Android, react-native-fs holds a read position in a signed 32-bit integer. */
const MAX_FILE_BYTES = 2 ** 31 - 1;

async function saveArtwork(
  fileStorage: FileStorage,
  directory: string,
  { artwork }: AudioFileInfo,
) {
  if (!artwork) return undefined;

  const path = `${directory}/artwork.${artwork.extension}`;
  await fileStorage.writeBytes(path, artwork.bytes);
  return path;
}

async function copyAndInspect(
  file: PickedFile,
  { songId, existingSongs, services }: CopyOptions,
): Promise<CopyResult> {
  const { fileStorage, playableFormats, getCurrentDate } = services;
  const directory = getSongDirectory(songId);
  const copyPath = `${directory}/audio`;
  await fileStorage.createDirectory(directory);
  await file.copyTo(copyPath);

  const size = await fileStorage.getSize(copyPath);
  if (size === 0) return { type: 'empty' };
  if (size > MAX_FILE_BYTES) return { type: 'tooLarge' };

  const contentHash = await fileStorage.hashFile(copyPath);
  if (existingSongs.some((song) => song.contentHash === contentHash)) return { type: 'duplicate' };

  const source = createByteSource(size, (...range) => fileStorage.readBytes(copyPath, ...range));
  const info = await readAudioFile(source, file.name).catch(() => null);
  if (!info) return { type: 'unreadable' };
  if (!info.format || !playableFormats.includes(info.format.name)) {
    return { type: 'unplayable', formatName: info.format?.name };
  }

  // iOS selects a decoder by extension.
  const fileUri = `${copyPath}.${info.format.extension}`;
  await fileStorage.moveFile(copyPath, fileUri);
  return {
    type: 'copied',
    song: {
      id: songId,
      source: 'imported',
      contentHash,
      fileUri,
      ...info.tags,
      durationMs: info.durationMs,
      artworkUri: await saveArtwork(fileStorage, directory, info),
      addedAt: getCurrentDate().getTime(),
      isAvailable: true,
    },
  };
}

/** Copies `file` into the song's directory. The caller deletes the directory if it is skipped. */
export async function copySong(file: PickedFile, options: CopyOptions): Promise<CopyResult> {
  if (file.size > MAX_FILE_BYTES) return { type: 'tooLarge' };
  try {
    return await copyAndInspect(file, options);
  } catch (error) {
    logFailure(`copy "${file.name}"`, error);
    return { type: 'copyFailed' };
  }
}
