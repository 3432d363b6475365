import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

export function TabScreen({ title, headerAction, children }: TabScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title={title}>
        {headerAction}
        <IconButton
          icon={Settings}
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        />
      </Header>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { marginRight: -spacing.lg },
});
