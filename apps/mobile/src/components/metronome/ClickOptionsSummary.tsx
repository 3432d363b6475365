import { View } from 'react-native';
import { CappedFontScale, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { describeClickOptions, type ClickOptions } from './settingLabels';

interface ClickOptionsSummaryProps {
  options: ClickOptions;
  isCompact: boolean;
}

export function ClickOptionsSummary({ options, isCompact }: ClickOptionsSummaryProps) {
  const styles = useStyles();
  return (
    <CappedFontScale>
      <Tile style={[styles.row, { minHeight: isCompact ? 48 : 60 }]}>
        {describeClickOptions(options).map(({ caption, value }, index) => (
          <View key={caption} style={[styles.option, index > 0 && styles.divided]}>
            <Text variant="label" color="textTertiary" numberOfLines={1}>
              {caption}
            </Text>
            <Text
              variant={isCompact ? 'detail' : 'body'}
              weight="semiBold"
              color="accent"
              tabular
              numberOfLines={1}
            >
              {value}
            </Text>
          </View>
        ))}
      </Tile>
    </CappedFontScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xxs },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
}));
