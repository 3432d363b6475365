import { useKeyboard } from '@react-native-community/hooks';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '@/hooks/useAppStore';
import type { Overlay } from '@/stores/overlayStore';
import { durationsMs } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { OVERLAY_TITLE_ID, OverlayContext } from './OverlayContext';
import { useInitialKeyboard } from './useInitialKeyboard';

function useKeyboardInset(): number {
  const { keyboardShown, keyboardHeight } = useKeyboard();
  const { bottom } = useSafeAreaInsets();
  if (!keyboardShown) return 0;
  // Android reports the keyboard's height without the navigation bar below it.
  return Platform.OS === 'android' ? keyboardHeight + bottom : keyboardHeight;
}

/** The app's one native modal. It stays mounted while one overlay follows another. */
export function OverlayModal({ overlay, children }: PropsWithChildren<{ overlay: Overlay }>) {
  const styles = useStyles();
  const isClosing = useAppStore('overlay', (state) => state.isClosing);
  const closeOverlay = useAppStore('overlay', (state) => state.closeOverlay);
  const removeClosedOverlay = useAppStore('overlay', (state) => state.removeClosedOverlay);
  const keyboardInset = useKeyboardInset();
  const { top } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useInitialKeyboard();

  useEffect(() => {
    const duration = isClosing ? durationsMs.overlayOut : durationsMs.overlayIn;
    // With Reduce Motion the overlay still fades, so the animation always runs.
    progress.set(withTiming(isClosing ? 0 : 1, { duration, reduceMotion: ReduceMotion.Never }));
    if (!isClosing) return;

    const timer = setTimeout(removeClosedOverlay, duration);
    return () => clearTimeout(timer);
  }, [isClosing, progress, removeClosedOverlay]);

  // An opening overlay ignores touches, or a double tap would close it or press one of its controls.
  const [interactiveOverlayId, setInteractiveOverlayId] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setInteractiveOverlayId(overlay.id), durationsMs.overlayIn);
    return () => clearTimeout(timer);
  }, [overlay.id]);
  const isInteractive = interactiveOverlayId === overlay.id && !isClosing;

  const currentOverlay = useMemo(
    () => ({ progress, closeOverlay: () => closeOverlay(overlay.id) }),
    [progress, closeOverlay, overlay.id],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={OVERLAY_TITLE_ID}
      onRequestClose={currentOverlay.closeOverlay}
    >
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, { opacity: progress }]} />
        <View
          key={overlay.id}
          onAccessibilityEscape={currentOverlay.closeOverlay}
          style={[
            styles.content,
            !isInteractive && styles.inert,
            { marginTop: top, marginBottom: keyboardInset },
          ]}
        >
          <OverlayContext value={currentOverlay}>{overlay.element}</OverlayContext>
        </View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
}));
