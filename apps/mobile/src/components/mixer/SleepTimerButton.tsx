import Moon from 'lucide-react-native/icons/moon';
import { Button } from '@/components/ui/Button';
import type { TransportButtonProps } from '@/components/ui/TransportBar';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { SleepTimerSheet } from './SleepTimerSheet';
import { useSleepCountdown } from './useSleepCountdown';

export function SleepTimerButton({ size }: TransportButtonProps) {
  const countdown = useSleepCountdown({ isVisible: useIsScreenVisible() });
  const openOverlay = useAppStore('overlay', (state) => state.openOverlay);

  return (
    <Button
      label={countdown ?? 'Timer'}
      aria-label={countdown ? `Sleep timer, ${countdown} left` : 'Sleep timer'}
      icon={Moon}
      size={size}
      singleLine
      onPress={() => openOverlay(<SleepTimerSheet />)}
    />
  );
}
