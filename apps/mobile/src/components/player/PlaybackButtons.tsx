import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ComponentProps } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppStore';

type AppearanceProps = Pick<
  ComponentProps<typeof IconButton>,
  'size' | 'iconSize' | 'color' | 'backgroundColor'
>;

export function PlayPauseButton(props: AppearanceProps) {
  const isPlaying = useAppStore('player', (state) => state.isPlaying);
  const pausePlayback = useAppStore('player', (state) => state.pausePlayback);
  const resumePlayback = useAppStore('player', (state) => state.resumePlayback);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      iconFilled
      aria-label={isPlaying ? 'Pause song' : 'Play song'}
      onPress={isPlaying ? pausePlayback : resumePlayback}
      {...props}
    />
  );
}

const SKIP_BUTTONS = {
  previous: { icon: SkipBack, label: 'Previous song', action: 'skipToPrevious' },
  next: { icon: SkipForward, label: 'Next song', action: 'skipToNext' },
} as const;

export function SkipButton({ to, ...props }: AppearanceProps & { to: keyof typeof SKIP_BUTTONS }) {
  const { icon, label, action } = SKIP_BUTTONS[to];
  const skipSong = useAppStore('player', (state) => state[action]);
  return <IconButton icon={icon} iconFilled aria-label={label} onPress={skipSong} {...props} />;
}
