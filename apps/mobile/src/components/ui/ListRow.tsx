import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type TouchableOpacityProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<TouchableOpacityProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Text at the row's end, before any `children`. */
  value?: string;
  /** Shows a spinner at the row's end. */
  loading?: boolean;
}

/** A row of a sheet or a card. It is a button if it has `onPress`. */
export function ListRow({ label, icon, color, value, loading, children, ...props }: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text color="textSecondary" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {loading && <Spinner />}
    </>
  );

  return props.onPress ? (
    <Touchable aria-busy={loading} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={props.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
