import { StackScreen } from '@/components/layout/StackScreen';

export function HistoryScreen() {
  return <StackScreen title="History" />;
}
