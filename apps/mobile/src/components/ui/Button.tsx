import type { LucideIcon } from 'lucide-react-native';
import { View, type TouchableOpacityProps } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccentFill',
  secondary: 'textPrimary',
  outlined: 'textPrimary',
  text: 'accent',
  destructive: 'error',
} as const;

const SIZES = {
  small: { minHeight: 36, iconSize: 16, gap: spacing.sm, textVariant: 'detail' },
  medium: { minHeight: 44, iconSize: 20, gap: spacing.md, textVariant: 'rowTitle' },
  large: { minHeight: 52, iconSize: 20, gap: spacing.md, textVariant: 'sectionTitle' },
  extraLarge: { minHeight: 64, iconSize: 20, gap: spacing.md, textVariant: 'sectionTitle' },
} as const;

export type ButtonSize = keyof typeof SIZES;

export interface ButtonProps extends Omit<TouchableOpacityProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: ButtonSize;
  icon?: LucideIcon;
  iconFilled?: boolean;
  trailingIcon?: LucideIcon;
  /** Shows a spinner instead of `icon` and ignores presses. */
  loading?: boolean;
  /** Shrinks a label that does not fit instead of wrapping it, so the height never changes. */
  singleLine?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'medium',
  icon,
  iconFilled,
  trailingIcon,
  loading = false,
  singleLine = false,
  onPress,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { minHeight, iconSize, gap, textVariant } = SIZES[size];
  const color = LABEL_COLORS[variant];

  return (
    <Touchable aria-busy={loading} onPress={loading ? undefined : onPress} {...props}>
      <View
        style={[
          styles.pill,
          styles[variant],
          singleLine && styles.singleLinePill,
          { minHeight, gap },
        ]}
      >
        {loading && <Spinner color={color} />}
        {icon && !loading && <Icon icon={icon} color={color} size={iconSize} filled={iconFilled} />}
        <Text
          variant={textVariant}
          weight="semiBold"
          color={color}
          tabular
          numberOfLines={singleLine ? 1 : undefined}
          adjustsFontSizeToFit={singleLine}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.block,
    borderRadius: radii.pill,
  },
  singleLinePill: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.containerHigh },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  text: { paddingHorizontal: 0 },
  destructive: { backgroundColor: colors.errorContainer },
}));
