import { StackScreen } from '@/components/layout/StackScreen';
import { ClearHistoryButton } from '@/components/recognition/ClearHistoryButton';
import { HistoryList } from '@/components/recognition/HistoryList';

export function HistoryScreen() {
  return (
    <StackScreen title="History" headerAction={<ClearHistoryButton />}>
      <HistoryList />
    </StackScreen>
  );
}
