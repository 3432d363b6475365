import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/theme/colors';
import { sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/…`: the package root bundles every icon. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  filled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
  );
}
