import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SpinnerProps {
  /** Omit it inside a control that reports being busy itself. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, color = 'accent', style }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={label === undefined}
      color={colors[color]}
      style={style}
    />
  );
}
