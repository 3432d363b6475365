import {
  formatTimeSignature,
  type ClickSound,
  type CountInBars,
  type MetronomeSettings,
  type Subdivision,
} from '@tactwell/core/metronome';
import { formatVolume } from '@/components/ui/VolumeSlider';

export const SUBDIVISION_LABELS: Record<Subdivision, string> = {
  1: 'Quarter',
  2: 'Eighth',
  3: 'Triplet',
  4: 'Sixteenth',
};

export const CLICK_SOUND_LABELS: Record<ClickSound, string> = {
  wood: 'Wood',
  beep: 'Beep',
  click: 'Click',
  cowbell: 'Cowbell',
};

export const COUNT_IN_LABELS: Record<CountInBars, string> = { 0: 'Off', 1: '1 bar', 2: '2 bars' };

/** Returns every setting except the tempo, as text. */
export function describeClickOptions(settings: MetronomeSettings) {
  return [
    { caption: 'Time', value: formatTimeSignature(settings) },
    { caption: 'Subdivision', value: SUBDIVISION_LABELS[settings.subdivision] },
    { caption: 'Sound', value: CLICK_SOUND_LABELS[settings.clickSound] },
    { caption: 'Count-in', value: COUNT_IN_LABELS[settings.countInBars] },
    { caption: 'Volume', value: formatVolume(settings.volume) },
  ];
}
