import { useKeyboard } from '@react-native-community/hooks';
import type { Song } from '@tactwell/core/library';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSongArtwork } from '@/components/library/useSongArtwork';
import { Card } from '@/components/ui/Card';
import { CappedFontScale } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TrackSummary } from '@/components/ui/TrackSummary';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { NowPlayingSheet } from './NowPlayingSheet';
import { PlayPauseButton, SkipButton } from './PlaybackButtons';
import { ProgressLine } from './ProgressLine';
import { useCurrentSong } from './useCurrentSong';

const ARTWORK_SIZE = 44;

/** Takes layout space while a song is loaded and the keyboard is closed. */
export function MiniPlayer() {
  const song = useCurrentSong();
  const { keyboardShown } = useKeyboard();
  if (!song || keyboardShown) return null;

  // A render error would otherwise replace all four tabs, which share the mini player.
  return (
    <ErrorBoundary fallback={null} resetKeys={[song]}>
      <MiniPlayerCard song={song} />
    </ErrorBoundary>
  );
}

function MiniPlayerCard({ song }: { song: Song }) {
  const styles = useStyles();
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const artworkUri = useSongArtwork(song);
  const { title, artist, durationMs } = song;

  return (
    <View role="region" aria-label="Mini player" style={styles.container}>
      <Card style={styles.card}>
        <Touchable
          aria-label={`Now Playing: ${title}, ${artist}`}
          onPress={() => openOverlay(<NowPlayingSheet />)}
          style={styles.summary}
        >
          <CappedFontScale>
            <TrackSummary
              title={title}
              artist={artist}
              artworkUri={artworkUri}
              artworkSize={ARTWORK_SIZE}
            />
          </CappedFontScale>
        </Touchable>
        <PlayPauseButton iconSize={sizes.icon} color="background" backgroundColor="textPrimary" />
        <SkipButton to="next" iconSize={sizes.icon} />
        <ProgressLine durationMs={durationMs} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.block,
    paddingBottom: spacing.sm,
  },
  card: {
    height: sizes.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: isDark ? colors.containerLow : colors.surface,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)',
  },
  summary: { flex: 1, marginRight: spacing.md },
}));
