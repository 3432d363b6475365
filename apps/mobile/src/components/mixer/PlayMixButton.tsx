import { hasLayers } from '@tactwell/core/mixer';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Button } from '@/components/ui/Button';
import type { TransportButtonProps } from '@/components/ui/TransportBar';
import { useAppStore } from '@/hooks/useAppStore';

export function PlayMixButton({ size }: TransportButtonProps) {
  const isPlaying = useAppStore('mixer', (state) => state.status === 'playing');
  const canPlay = useAppStore('mixer', (state) => hasLayers(state.channels));
  const startPlayback = useAppStore('mixer', (state) => state.startPlayback);
  const stopPlayback = useAppStore('mixer', (state) => state.stopPlayback);
  const label = isPlaying ? 'Pause' : 'Play';

  return (
    <Button
      label={label}
      aria-label={`${label} mix`}
      variant="primary"
      size={size}
      icon={isPlaying ? Pause : Play}
      iconFilled
      disabled={!canPlay}
      onPress={isPlaying ? stopPlayback : () => void startPlayback()}
    />
  );
}
