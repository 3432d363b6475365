import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to show. `children` are up to two large buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon icon={icon} color="accent" size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.page,
  },
  disc: {
    padding: spacing.page,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  text: { maxWidth: 280, textAlign: 'center' },
  actions: { width: 240, gap: spacing.md, marginTop: spacing.card },
}));
