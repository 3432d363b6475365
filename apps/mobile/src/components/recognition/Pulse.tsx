import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

const PERIOD_MS = 2400;
const STROKE_WIDTH = 1.5;
/** Each ring's offset into the period, which is where it stays with Reduce Motion. */
const RING_PHASES = [0.9, 0.4];

interface PulseProps {
  size: number;
  /** The fraction of `size` at which a ring starts. */
  minScale: number;
}

interface RingProps extends PulseProps {
  progress: SharedValue<number>;
  phase: number;
}

export function Pulse(props: PulseProps) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
  }, [isMotionReduced, progress]);

  return RING_PHASES.map((phase) => (
    <Ring key={phase} progress={progress} phase={phase} {...props} />
  ));
}

function Ring({ size, minScale, progress, phase }: RingProps) {
  const { colors } = useTheme();
  const motionStyle = useAnimatedStyle(() => {
    const ringProgress = (progress.get() + phase) % 1;
    return {
      opacity: interpolate(ringProgress, [0, 0.4, 1], [1, 1, 0]),
      transform: [{ scale: interpolate(ringProgress, [0, 1], [minScale, 1]) }],
    };
  });

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, motionStyle]}>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={(size - STROKE_WIDTH) / 2}
          fill={colors.accentStroke}
          fillOpacity={0.14}
          stroke={colors.accentStroke}
          strokeOpacity={0.6}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </Animated.View>
  );
}
