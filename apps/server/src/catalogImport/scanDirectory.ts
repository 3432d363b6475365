import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorMessage } from '../errors.ts';
import { parseCatalogCsv } from './catalogCsv.ts';
import type { ImportFile } from './importFiles.ts';

// Includes formats that cannot be decoded, so that such files are reported instead of overlooked.
const AUDIO_EXTENSION = /\.(mp3|m4a|mp4|wav|flac|ogg|oga|opus|aac|aiff?|ape|m4p|wma|wv)$/i;
/** macOS writes a `._` metadata file beside each file on a foreign disk. */
const APPLE_DOUBLE_FILE = /(^|[\\/])\._/;
const CSV_FILE_NAME = 'catalog.csv';

async function readCatalogCsv(path: string, audioFiles: string[]) {
  try {
    return parseCatalogCsv(await readFile(path), audioFiles);
  } catch (cause) {
    throw new Error(`Cannot read ${CSV_FILE_NAME}: ${getErrorMessage(cause)}`, { cause });
  }
}

/** Returns the audio files under `directory`, each with its row of `catalog.csv`. */
export async function scanDirectory(directory: string) {
  const paths = await readdir(directory, { recursive: true });
  const audioFiles = paths
    .filter((path) => AUDIO_EXTENSION.test(path) && !APPLE_DOUBLE_FILE.test(path))
    .sort();
  if (audioFiles.length === 0) throw new Error(`There are no audio files in ${directory}`);

  const csvFile = paths.find((path) => path.toLowerCase() === CSV_FILE_NAME);
  const csv = csvFile ? await readCatalogCsv(join(directory, csvFile), audioFiles) : undefined;

  // Described files come first, because of identical files only the first is added.
  const orderedFiles = new Set([...(csv?.overridesByFile.keys() ?? []), ...audioFiles]);
  const files: ImportFile[] = Array.from(orderedFiles, (file) => ({
    path: join(directory, file),
    overrides: csv?.overridesByFile.get(file),
  }));
  return { files, warnings: csv?.warnings.map((warning) => `${CSV_FILE_NAME}, ${warning}`) ?? [] };
}
