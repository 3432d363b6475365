import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsRunning } from '@/stores/recognition/recognitionStore';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { FAILURE_TEXTS, type FailureType } from './failureTexts';

export function FailureDetails({ type }: { type: FailureType }) {
  const styles = useStyles();
  const { icon, title, message } = FAILURE_TEXTS[type];

  return (
    <View style={styles.container}>
      <View accessible style={styles.summary}>
        <View style={styles.disc}>
          <Icon icon={icon} color="textSecondary" size={24} />
        </View>
        <View style={styles.text}>
          <Text variant="sectionTitle">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {type === 'microphoneDenied' ? <OpenSettingsButton /> : <RetryButton />}
    </View>
  );
}

function OpenSettingsButton() {
  const openSystemSettings = useAppStore('system', (state) => state.openSystemSettings);
  return <Button label="Open settings" onPress={openSystemSettings} />;
}

/** Hidden during Keep Listening, which tries again by itself. */
function RetryButton() {
  const isRunning = useAppStore('recognition', selectIsRunning);
  const startListening = useAppStore('recognition', (state) => state.startListening);
  if (isRunning) return null;
  return <Button label="Retry" icon={RotateCw} onPress={() => void startListening()} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.block },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.block },
  disc: {
    padding: spacing.block,
    borderRadius: radii.pill,
    backgroundColor: colors.containerOnSurface,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
