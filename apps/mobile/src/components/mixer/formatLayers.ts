import { SOUND_NAMES, type Layer } from '@tactwell/core/mixer';
import { formatVolume } from '@/components/ui/formatVolume';

/** Returns a summary such as "Rain 80% · Fan 30%". */
export function formatLayers(layers: readonly Layer[], separator = ' · '): string {
  return layers
    .map(({ soundId, volume }) => `${SOUND_NAMES[soundId]} ${formatVolume(volume)}`)
    .join(separator);
}
