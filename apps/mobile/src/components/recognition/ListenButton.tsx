import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsRunning } from '@/stores/recognition/recognitionStore';
import { Pulse } from './Pulse';

const REGULAR_SIZES = { discSize: 136, pulseSize: 232, iconSize: 56 };
const COMPACT_SIZES = { discSize: 96, pulseSize: 144, iconSize: 40 };

export function ListenButton({ isCompact }: { isCompact: boolean }) {
  const isRunning = useAppStore('recognition', selectIsRunning);
  const toggleListening = useAppStore('recognition', (state) => state.toggleListening);
  const { discSize, pulseSize, iconSize } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View style={[styles.container, { width: pulseSize, height: pulseSize }]}>
      {isRunning && <Pulse size={pulseSize} minScale={discSize / pulseSize} />}
      <IconButton
        icon={AudioLines}
        aria-label={isRunning ? 'Stop listening' : 'Listen'}
        size={discSize}
        iconSize={iconSize}
        color="onAccentFill"
        backgroundColor="accentFill"
        onPress={toggleListening}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
