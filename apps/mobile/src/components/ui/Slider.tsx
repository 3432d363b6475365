import { clamp } from '@tactwell/core/math';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radii, sizes } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { SliderTouchArea } from './SliderTouchArea';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** An integer from `min` to `max`. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  min: number;
  max: number;
  /** The change for one screen reader adjustment. */
  accessibilityStep: number;
  onChange: (value: number) => void;
  /** Called after the last `onChange` of a gesture. */
  onCommit?: (value: number) => void;
  thumbSize?: number;
  /** Draws the slider without its accent. It still responds. */
  inactive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  accessibilityStep,
  onChange,
  onCommit,
  thumbSize = 24,
  inactive = false,
  style,
}: SliderProps) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const trackWidth = Math.max((size?.width ?? 0) - thumbSize, 1);
  const thumbOffset = clamp((value - min) / Math.max(max - min, 1), 0, 1) * trackWidth;

  function getValueAt(x: number): number {
    return Math.round(min + clamp((x - thumbSize / 2) / trackWidth, 0, 1) * (max - min));
  }

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitValue(clamp(value + direction * accessibilityStep, min, max));
  }

  const handleDrag = useLatestCallback((x: number) => onChange(getValueAt(x)));
  const handleRelease = useLatestCallback((x: number) => commitValue(getValueAt(x)));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      style={[styles.slider, style]}
    >
      <View style={[styles.track, { marginHorizontal: thumbSize / 2 }]} />
      {!inactive && <View style={[styles.fill, { left: thumbSize / 2, width: thumbOffset }]} />}
      <View
        style={[
          styles.thumb,
          inactive && styles.inactiveThumb,
          { left: thumbOffset, width: thumbSize, height: thumbSize },
        ]}
      />
      <SliderTouchArea onDrag={handleDrag} onRelease={handleRelease} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  fill: {
    position: 'absolute',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accentStroke,
  },
  thumb: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accentStroke,
    backgroundColor: colors.onAccentFill,
  },
  inactiveThumb: { borderWidth: 2, borderColor: colors.outline, backgroundColor: colors.surface },
}));
