import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface CardSectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

/** A titled card with a divider between its children. */
export function CardSection({ title, footnote, children }: CardSectionProps) {
  const styles = useStyles();
  return (
    <View>
      <SectionTitle title={title} />
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="detail" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.card },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  footnote: { marginTop: spacing.sm, paddingHorizontal: spacing.card },
}));
