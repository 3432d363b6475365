import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Metronome from 'lucide-react-native/icons/metronome';
import Music from 'lucide-react-native/icons/music';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { CappedFontScale, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParamList } from '@/routes';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Music,
  Recognize: AudioLines,
  Noise: Waves,
  Metronome,
};

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps extends BottomTabBarProps {
  onTabChange: () => void;
}

export function TabBar({ state, navigation, insets, onTabChange }: TabBarProps) {
  const styles = useStyles();

  function selectTab(name: string) {
    if (name === state.routes[state.index]?.name) return;
    navigation.navigate(name);
    onTabChange();
  }

  return (
    <CappedFontScale>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'textSecondary';
            return (
              <Touchable
                key={key}
                accessibilityRole={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => selectTab(name)}
                style={styles.tab}
              >
                <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                  <Icon
                    icon={TAB_ICONS[name as keyof TabParamList]}
                    color={color}
                    size={sizes.barIcon}
                  />
                </View>
                <Text variant="label" weight={isSelected ? 'bold' : 'medium'} color={color}>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </CappedFontScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { width: '100%', maxWidth: sizes.maxContentWidth, height: 63, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.accentContainer },
}));
