import { useStore } from 'zustand';
import { PanelSection } from '../PanelSection';
import { DEMO_TRACKS, UNKNOWN_TUNE_SEED } from '../tunes/demoTracks';
import { nearbyState, playNearbyTune, stopNearbyTune } from './nearbyTune';

const TUNES = [...DEMO_TRACKS, { seed: UNKNOWN_TUNE_SEED, title: 'Unknown tune' }];

export function NearbyTunePanel() {
  const { tune } = useStore(nearbyState);
  return (
    <PanelSection
      title="Tune playing nearby"
      status={TUNES.find(({ seed }) => seed === tune?.seed)?.title ?? 'none'}
    >
      <p>Recognize hears {tune ? 'the tune directly' : 'the browser’s microphone'}.</p>
      {TUNES.map(({ seed, title }) => {
        const isPlaying = seed === tune?.seed;
        return (
          <button key={seed} onClick={() => (isPlaying ? stopNearbyTune() : playNearbyTune(seed))}>
            {isPlaying ? 'Stop' : 'Play'} {title}
          </button>
        );
      })}
      {tune && <audio src={tune.objectUrl} autoPlay loop />}
    </PanelSection>
  );
}
