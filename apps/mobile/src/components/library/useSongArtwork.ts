import type { Song } from '@tactwell/core/library';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';

// Requests wait here, so that those of rows that have scrolled away never reach the platform.
const limitRequests = pLimit(4);

/**
 * Returns the URI of the song's artwork. When `song` changes, the previous URI stays until the new
 * one is known, so a recycled row does not remount its image.
 */
export function useSongArtwork(song: Song): string | undefined {
  const getArtworkUri = useAppStore('library', (state) => state.getArtworkUri);
  const [artworkUri, setArtworkUri] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    void limitRequests(() => (isCurrent ? getArtworkUri(song) : undefined)).then((uri) => {
      if (isCurrent) setArtworkUri(uri);
    });
    return () => {
      isCurrent = false;
    };
  }, [getArtworkUri, song]);

  return artworkUri;
}
