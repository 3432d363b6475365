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

export function PreviousButton(props: AppearanceProps) {
  const skipToPrevious = useAppStore('player', (state) => state.skipToPrevious);
  return (
    <IconButton
      icon={SkipBack}
      iconFilled
      aria-label="Previous song"
      onPress={skipToPrevious}
      {...props}
    />
  );
}

export function NextButton(props: AppearanceProps) {
  const skipToNext = useAppStore('player', (state) => state.skipToNext);
  return (
    <IconButton
      icon={SkipForward}
      iconFilled
      aria-label="Next song"
      onPress={skipToNext}
      {...props}
    />
  );
}
