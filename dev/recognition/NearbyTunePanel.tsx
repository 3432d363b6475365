import { useStore } from 'zustand';
import { DEMO_TRACKS, UNKNOWN_TUNE_SEED } from '../tunes/demoTracks';
import { nearbyState, playNearbyTune, stopNearbyTune } from './nearbyTune';

const TUNES = [...DEMO_TRACKS, { seed: UNKNOWN_TUNE_SEED, title: 'Unknown tune' }];

export function NearbyTunePanel() {
  const { tune } = useStore(nearbyState);
  return (
    <section>
      <h2>Tune playing nearby</h2>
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
    </section>
  );
}
