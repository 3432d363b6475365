import { TabScreen } from '@/components/layout/TabScreen';

export function MusicScreen() {
  return <TabScreen title="Music" />;
}
