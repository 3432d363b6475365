import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="sectionTitle">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color="textTertiary" tabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
