import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/** Horizontal movement that starts a drag. Until then, a surrounding list may take the touch. */
const DRAG_THRESHOLD = 4;
/** Vertical movement before a drag starts that makes the touch a scroll, which sets no value. */
const SCROLL_THRESHOLD = 10;
/** Well above the default of 500 ms, so that a slow press sets the value too. */
const MAX_TAP_DURATION_MS = 10_000;

interface SliderTouchAreaProps {
  onDrag: (x: number) => void;
  onRelease: (x: number) => void;
}

/** Memoized, so that a changing value does not reconfigure the native gesture handlers. */
export const SliderTouchArea = memo(function SliderTouchArea({
  onDrag,
  onRelease,
}: SliderTouchAreaProps) {
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onUpdate: ({ x }) => onDrag(x),
    onDeactivate: ({ x }) => onRelease(x),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDeltaY: SCROLL_THRESHOLD,
    onActivate: ({ x }) => onRelease(x),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
