import { ScrollView, StyleSheet } from 'react-native';
import { AccountSection } from '@/components/account/AccountSection';
import { StackScreen } from '@/components/layout/StackScreen';
import { UsageSection } from '@/components/plan/UsageSection';
import { VipSection } from '@/components/plan/VipSection';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';

export function SettingsScreen() {
  const version = useAppStore('system', (state) => state.config.version);
  return (
    <StackScreen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <VipSection />
        <UsageSection />
        <AccountSection />
        <Text variant="caption" color="textTertiary" style={styles.version}>
          Tactwell version {version}
        </Text>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.block, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  version: { marginTop: spacing.md, textAlign: 'center' },
});
