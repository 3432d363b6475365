import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing, textVariants } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown opposite the label, such as "12/30". */
  counter?: string;
  error?: string | null;
}

export function TextField({ label, counter, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textTertiary" tabular>
          {counter}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        // Android would draw this as an opaque highlight, and takes the accent from its theme.
        selectionColor={Platform.OS === 'ios' ? colors.accentStroke : undefined}
        style={[styles.input, Boolean(error) && styles.invalidInput]}
        {...props}
      />
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="detail" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.block,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.textPrimary,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  invalidInput: { borderColor: colors.error },
}));
