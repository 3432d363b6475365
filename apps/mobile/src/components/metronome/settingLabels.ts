import {
  formatTimeSignature,
  type ClickSound,
  type CountInBars,
  type MetronomeSettings,
  type Subdivision,
} from '@tactwell/core/metronome';
import { formatVolume } from '@/components/ui/formatVolume';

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

export type ClickOptions = Omit<MetronomeSettings, 'bpm'>;

export function describeClickOptions(options: ClickOptions) {
  return [
    { caption: 'Time', value: formatTimeSignature(options) },
    { caption: 'Subdivision', value: SUBDIVISION_LABELS[options.subdivision] },
    { caption: 'Sound', value: CLICK_SOUND_LABELS[options.clickSound] },
    { caption: 'Count-in', value: COUNT_IN_LABELS[options.countInBars] },
    { caption: 'Volume', value: formatVolume(options.volume) },
  ];
}
