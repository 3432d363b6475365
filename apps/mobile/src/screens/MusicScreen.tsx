import { TabScreen } from '@/components/layout/TabScreen';
import { SongLibrary } from '@/components/library/SongLibrary';

export function MusicScreen() {
  return (
    <TabScreen title="Music">
      <SongLibrary />
    </TabScreen>
  );
}
