import type { Song } from '@tactwell/core/library';
import { formatDuration } from '@tactwell/core/time';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { getLongPressMenuProps } from '@/components/ui/getLongPressMenuProps';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TrackSummary } from '@/components/ui/TrackSummary';
import { useAppStore } from '@/hooks/useAppStore';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { SongSheet } from './SongSheet';
import { useSongArtwork } from './useSongArtwork';

function getTitleColor({ isAvailable }: Song, isCurrent: boolean) {
  if (!isAvailable) return 'textTertiary';
  return isCurrent ? 'accent' : 'textPrimary';
}

export function SongRow({ song }: { song: Song }) {
  const styles = useStyles();
  const playSong = useAppStore('player', (state) => state.playSong);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const isCurrent = useAppStore('player', (state) => state.currentSongId === song.id);
  const isPlaying = useAppStore('player', (state) => isCurrent && state.isPlaying);
  const artworkUri = useSongArtwork(song);
  const detail = song.isAvailable ? formatDuration(song.durationMs) : 'Unavailable';

  const labelParts = [song.title, song.artist, detail];
  if (isCurrent) labelParts.push(isPlaying ? 'playing' : 'paused');

  function openSheet() {
    openOverlay(<SongSheet song={song} />);
  }

  return (
    <Touchable
      testID="song-row"
      aria-label={labelParts.join(', ')}
      onPress={() => playSong(song.id)}
      {...getLongPressMenuProps(openSheet)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <TrackSummary
        title={song.title}
        artist={song.artist}
        artworkUri={artworkUri}
        titleColor={getTitleColor(song, isCurrent)}
        detail={detail}
      >
        {isPlaying && <Icon icon={Volume2} color="accent" />}
      </TrackSummary>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.md, borderRadius: radii.tile },
  current: { backgroundColor: colors.accentContainer },
}));
