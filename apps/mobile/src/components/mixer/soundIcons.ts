import type { SoundId } from '@tactwell/core/mixer';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Bird from 'lucide-react-native/icons/bird';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

export const SOUND_ICONS: Record<SoundId, LucideIcon> = {
  rain: CloudRain,
  waves: Waves,
  fire: Flame,
  wind: Wind,
  birds: Bird,
  fan: Fan,
  cafe: Coffee,
  whiteNoise: AudioWaveform,
};
