import { cleanTags, type RawTags } from '../tags/index.ts';
import type { Song } from './song.ts';

/** A song in the phone's media library. */
export interface MediaAsset extends RawTags {
  id: string;
  uri: string;
  durationMs: number;
}

/** Returns the assets that no song links to. */
export function findNewAssets(assets: readonly MediaAsset[], songs: readonly Song[]): MediaAsset[] {
  const linkedIds = new Set(songs.map((song) => song.assetId));
  return assets.filter((asset) => !linkedIds.has(asset.id));
}

export function createScannedSong(asset: MediaAsset, id: string, addedAt: number): Song {
  return {
    id,
    source: 'scanned',
    assetId: asset.id,
    fileUri: asset.uri,
    // The media library has already replaced a missing title with the file name.
    ...cleanTags(asset, ''),
    durationMs: Math.max(Math.round(asset.durationMs), 0),
    addedAt,
    isAvailable: true,
  };
}
