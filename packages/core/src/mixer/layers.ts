import { z } from 'zod';
import { SOUND_IDS, type SoundId } from './sounds.ts';

const DEFAULT_VOLUME = 0.5;

export const layerSchema = z.object({
  soundId: z.enum(SOUND_IDS),
  volume: z.number().min(0).max(1),
});

/** A sound that is on. */
export type Layer = z.infer<typeof layerSchema>;

/** One sound's controls. It keeps its volume while it is off. */
export interface Channel {
  isOn: boolean;
  volume: number;
}

export type Channels = Record<SoundId, Channel>;

function createChannels(getChannel: (soundId: SoundId) => Channel): Channels {
  return Object.fromEntries(SOUND_IDS.map((soundId) => [soundId, getChannel(soundId)])) as Channels;
}

export const DEFAULT_CHANNELS = createChannels(() => ({ isOn: false, volume: DEFAULT_VOLUME }));

export function updateChannel(
  channels: Channels,
  soundId: SoundId,
  changes: Partial<Channel>,
): Channels {
  return { ...channels, [soundId]: { ...channels[soundId], ...changes } };
}

export function listLayers(channels: Channels): Layer[] {
  const activeIds = SOUND_IDS.filter((soundId) => channels[soundId].isOn);
  return activeIds.map((soundId) => ({ soundId, volume: channels[soundId].volume }));
}

export function hasLayers(channels: Channels): boolean {
  return SOUND_IDS.some((soundId) => channels[soundId].isOn);
}

function findVolume(layers: readonly Layer[], soundId: SoundId): number | undefined {
  return layers.find((layer) => layer.soundId === soundId)?.volume;
}

/** Turns on exactly the sounds of `layers`, at their volumes. */
export function replaceLayers(channels: Channels, layers: readonly Layer[]): Channels {
  return createChannels((soundId) => {
    const volume = findVolume(layers, soundId);
    return { isOn: volume !== undefined, volume: volume ?? channels[soundId].volume };
  });
}

export function matchesLayers(channels: Channels, layers: readonly Layer[]): boolean {
  return SOUND_IDS.every((soundId) => {
    const { isOn, volume } = channels[soundId];
    return findVolume(layers, soundId) === (isOn ? volume : undefined);
  });
}
