import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { OVERLAY_TITLE_ID, useCurrentOverlay } from './OverlayContext';

interface DialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
}

/** A dialog with Cancel and one action. The scrim does not close it, so typed text is kept. */
export function Dialog({
  title,
  confirmLabel,
  onConfirm,
  destructive,
  loading,
  children,
}: DialogProps) {
  const styles = useStyles();
  const { progress, closeOverlay } = useCurrentOverlay();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.container}
    >
      <Animated.View style={[styles.dialog, { opacity: progress }]}>
        <Text id={OVERLAY_TITLE_ID} role="heading" variant="sheetTitle">
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          <Button label="Cancel" onPress={closeOverlay} style={styles.action} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </Animated.View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.page },
  dialog: {
    width: '100%',
    maxWidth: 320,
    borderWidth: 1,
    borderColor: colors.divider,
    gap: spacing.block,
    padding: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  action: { flex: 1 },
}));
