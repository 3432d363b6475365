import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { deleteFiles } from './browserFileStorage';
import { generateDeviceSongs } from './deviceSongs';
import { deviceState } from './simulatedMediaLibrary';

const SONG_COUNTS = [1_700, 17_000];

export function LibraryPanel() {
  const { assets } = useStore(deviceState);
  return (
    <PanelSection title="Songs on the phone" status={String(assets.length)}>
      {SONG_COUNTS.map((count) => (
        <button
          key={count}
          onClick={() => deviceState.setState({ assets: generateDeviceSongs(count) })}
        >
          Simulate {count}
        </button>
      ))}
      <button onClick={() => void deleteFiles('')}>Erase all audio files</button>
    </PanelSection>
  );
}
