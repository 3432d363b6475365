import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type TouchableOpacityProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<TouchableOpacityProps, 'children'> {
  icon: LucideIcon;
  'aria-label': string;
  size?: number;
  iconSize?: number;
  iconFilled?: boolean;
  color?: ColorName;
  /** Draws a disc behind the icon. */
  backgroundColor?: ColorName;
}

export function IconButton({
  icon,
  size = sizes.touchTarget,
  iconSize = sizes.barIcon,
  iconFilled,
  color,
  backgroundColor,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: backgroundColor && colors[backgroundColor] },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={color} size={iconSize} filled={iconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.pill },
});
