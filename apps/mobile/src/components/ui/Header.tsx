import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { CappedFontScale, Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  /** Makes this a pushed screen's header, with a back button and a smaller title. */
  onBack?: () => void;
}

/** A screen's title row. `children` are its actions. */
export function Header({ title, onBack, children }: HeaderProps) {
  return (
    <CappedFontScale>
      <View style={styles.header}>
        {onBack && (
          <IconButton icon={ChevronLeft} aria-label="Back" onPress={onBack} style={styles.back} />
        )}
        <Text
          role="heading"
          variant={onBack ? 'sheetTitle' : 'screenTitle'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </View>
    </CappedFontScale>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
  },
  back: { marginLeft: -spacing.card },
  title: { flex: 1 },
});
