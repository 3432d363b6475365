import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCurrentOverlay } from './OverlayContext';

const DRAG_THRESHOLD = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in and out, or fades it under Reduce Motion, and closes it on a downward drag. */
export function useSheetMotion() {
  const { progress, closeOverlay } = useCurrentOverlay();
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(closeOverlay);
      else dragOffset.set(withTiming(0));
    },
  });

  const motionStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    sheetHeight.set(nativeEvent.layout.height);
  }

  return { dragGesture, motionStyle, handleLayout };
}
