import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { CappedFontScale, Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws a picture above each label. */
  renderGraphic?: (value: Value, color: ColorName) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  renderGraphic,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const shape = renderGraphic ? styles.tile : styles.pill;

  return (
    <CappedFontScale>
      <View role="radiogroup" aria-label={label} style={[styles.group, shape, style]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              accessibilityRole="radio"
              aria-checked={isSelected}
              aria-label={option.accessibilityLabel}
              onPress={() => onChange(option.value)}
              style={[styles.segment, shape, isSelected && styles.selected]}
            >
              {renderGraphic?.(option.value, color)}
              <Text variant="detail" weight={isSelected ? 'bold' : 'medium'} color={color}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </CappedFontScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', backgroundColor: colors.containerLow },
  pill: { borderRadius: radii.pill },
  tile: { minHeight: 60, borderRadius: radii.tile },
  segment: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentContainer, borderColor: colors.accentStroke },
}));
