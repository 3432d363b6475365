import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

/** A screen pushed over the tabs. It keeps the mini player. */
export function StackScreen({ title, headerAction, children }: StackScreenProps) {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen style={{ paddingBottom: bottom }}>
      <Header title={title} onBack={() => navigation.goBack()}>
        {headerAction}
      </Header>
      {children}
      <MiniPlayer />
    </Screen>
  );
}
