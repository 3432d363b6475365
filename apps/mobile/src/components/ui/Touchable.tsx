import { StyleSheet, TouchableOpacity, type TouchableOpacityProps } from 'react-native';
import { opacities, sizes } from '@/theme/tokens';

/** The base of every control: a minimum touch target with pressed and disabled feedback. */
export function Touchable({ style, disabled, ...props }: TouchableOpacityProps) {
  return (
    <TouchableOpacity
      accessibilityRole="button"
      activeOpacity={opacities.pressed}
      delayPressIn={0}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
});
