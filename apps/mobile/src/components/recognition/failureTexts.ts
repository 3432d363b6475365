import type { ListeningResult } from '@tactwell/core/recognition';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export type FailureType = Exclude<ListeningResult['type'], 'match'>;

interface FailureText {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const FAILURE_TEXTS: Record<FailureType, FailureText> = {
  noMatch: {
    icon: SearchX,
    title: 'No match',
    message: 'Hold your phone closer to the music.',
  },
  offline: {
    icon: WifiOff,
    title: 'Needs internet',
    message: 'Check your connection, then try again.',
  },
  recordingFailed: {
    icon: CircleAlert,
    title: 'Recording failed',
    message: 'A call or another app may be using the microphone.',
  },
  microphoneDenied: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Tactwell needs the microphone to hear the song. Allow it in your phone’s settings.',
  },
};
