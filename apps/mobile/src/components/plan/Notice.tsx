import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function Notice({ icon, message }: { icon: LucideIcon; message: string }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon icon={icon} color="warning" />
      <Text variant="detail" weight="medium" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.block,
    borderRadius: radii.tile,
    backgroundColor: colors.warningContainer,
  },
  message: { flex: 1 },
}));
