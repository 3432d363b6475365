import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { Button } from '@/components/ui/Button';
import type { TransportButtonProps } from '@/components/ui/TransportBar';
import { useAppStore } from '@/hooks/useAppStore';

export function StartStopButton({ size }: TransportButtonProps) {
  const isPlaying = useAppStore('metronome', (state) => state.status === 'playing');
  const startPlayback = useAppStore('metronome', (state) => state.startPlayback);
  const stopPlayback = useAppStore('metronome', (state) => state.stopPlayback);

  return (
    <Button
      label={isPlaying ? 'Stop' : 'Start'}
      variant="primary"
      size={size}
      icon={isPlaying ? Square : Play}
      iconFilled
      onPress={isPlaying ? stopPlayback : () => void startPlayback()}
    />
  );
}
