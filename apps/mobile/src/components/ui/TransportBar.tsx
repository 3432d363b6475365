import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import type { ButtonSize } from './Button';
import { CappedFontScale } from './Text';

export interface TransportButtonProps {
  size: ButtonSize;
}

interface TransportBarProps {
  isCompact: boolean;
  secondaryButton: ComponentType<TransportButtonProps>;
  primaryButton: ComponentType<TransportButtonProps>;
}

/** The two buttons pinned to the bottom of a tool's screen. */
export function TransportBar({
  isCompact,
  secondaryButton: SecondaryButton,
  primaryButton: PrimaryButton,
}: TransportBarProps) {
  const size = isCompact ? 'large' : 'extraLarge';
  return (
    <CappedFontScale>
      <View style={[styles.bar, isCompact ? styles.compact : styles.regular]}>
        <View style={styles.secondary}>
          <SecondaryButton size={size} />
        </View>
        <View style={styles.primary}>
          <PrimaryButton size={size} />
        </View>
      </View>
    </CappedFontScale>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.page },
  compact: { paddingVertical: spacing.md },
  regular: { paddingTop: spacing.card, paddingBottom: spacing.block },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
