import type { Song } from '@tactwell/core/library';
import { useEffect, useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';

/** Returns the URI of the song's artwork, or undefined while it loads and if there is none. */
export function useSongArtwork(song: Song): string | undefined {
  const getArtworkUri = useAppStore('library', (state) => state.getArtworkUri);
  // Holds the song's id too, because a list recycles a row for other songs.
  const [artwork, setArtwork] = useState<{ songId: string; uri: string }>();

  useEffect(() => {
    let isCurrent = true;
    void getArtworkUri(song).then((uri) => {
      if (isCurrent && uri !== undefined) setArtwork({ songId: song.id, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [getArtworkUri, song]);

  return artwork?.songId === song.id ? artwork.uri : undefined;
}
