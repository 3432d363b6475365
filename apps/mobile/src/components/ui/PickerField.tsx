import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { fontFamilies, radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  formatValue?: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A field that opens the platform's picker: a dropdown on Android, a wheel below it on iOS. */
export function PickerField<Value extends string | number>({
  label,
  values,
  value,
  formatValue = String,
  onChange,
}: PickerFieldProps<Value>) {
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';

  const field = (
    <View aria-hidden style={styles.field}>
      <Text variant="rowTitle" numberOfLines={1}>
        {formatValue(value)}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </View>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      // The reported value may be stringified, so the index identifies the choice.
      onValueChange={(_, index) => onChange(values[index] ?? value)}
      itemStyle={styles.wheelItem}
      style={!usesWheel && styles.transparentDropdown}
    >
      {values.map((item) => (
        <Picker.Item key={item} label={formatValue(item)} value={item} />
      ))}
    </Picker>
  );

  return (
    <View style={styles.container}>
      {usesWheel ? (
        <Touchable
          aria-label={`${label}, ${formatValue(value)}`}
          aria-expanded={isWheelOpen}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        >
          {field}
        </Touchable>
      ) : (
        field
      )}
      {(isWheelOpen || !usesWheel) && picker}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.block,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  transparentDropdown: { ...StyleSheet.absoluteFill, opacity: 0 },
  wheelItem: { height: 132, color: colors.textPrimary, fontFamily: fontFamilies.medium },
}));
