import type { RecognitionMatch } from '@tactwell/core/recognition';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TrackSummary } from '@/components/ui/TrackSummary';
import { useAppStore } from '@/hooks/useAppStore';
import { opacities, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { MatchSheet } from './MatchSheet';
import { formatShortMatchTime } from './matchTime';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function HistoryRow({ match }: { match: RecognitionMatch }) {
  const styles = useStyles();
  const deleteMatch = useAppStore('history', (state) => state.deleteMatch);
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);
  const handleDelete = () => void deleteMatch(match.id);

  const renderDeleteButton = () => (
    <Touchable aria-label={`Delete ${match.title}`} onPress={handleDelete} style={styles.delete}>
      <Icon icon={Trash} color="error" />
      <Text variant="caption" color="error">
        Delete
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
    >
      {/* React Native's own touchables would also report a swipe as a press. */}
      <Pressable
        testID="history-row"
        accessibilityRole="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={() => openOverlay(<MatchSheet match={match} />)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <TrackSummary
          title={match.title}
          artist={match.artist}
          artworkUri={match.coverUrl}
          detail={formatShortMatchTime(new Date(match.recognizedAt))}
        />
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.background },
  row: { paddingHorizontal: spacing.page },
  pressed: { opacity: opacities.pressed },
  delete: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.section,
    backgroundColor: colors.errorContainer,
  },
}));
