import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { OVERLAY_TITLE_ID, useCurrentOverlay } from './OverlayContext';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Replaces what Done does, for a sheet with typed input to submit. */
  onDone?: () => void;
}

/** A bottom sheet. Done, the scrim, a downward drag of its title and Back all close it. */
export function Sheet({ title, onDone, children }: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { closeOverlay } = useCurrentOverlay();
  const { dragGesture, motionStyle, handleLayout } = useSheetMotion();

  return (
    <View style={styles.container}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeOverlay} style={StyleSheet.absoluteFill} />
      <Animated.View onLayout={handleLayout} style={[styles.sheet, motionStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text
                id={OVERLAY_TITLE_ID}
                role="heading"
                variant="sheetTitle"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </Text>
              <Button label="Done" variant="text" onPress={onDone ?? closeOverlay} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.block }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '90%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.page },
}));
