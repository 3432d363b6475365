import { StackScreen } from '@/components/layout/StackScreen';

export function SettingsScreen() {
  return <StackScreen title="Settings" />;
}
