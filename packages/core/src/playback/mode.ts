import { z } from 'zod';

export const playbackModeSchema = z.enum(['sequential', 'repeatOne', 'shuffle']);

export type PlaybackMode = z.infer<typeof playbackModeSchema>;

export const NEXT_PLAYBACK_MODE: Record<PlaybackMode, PlaybackMode> = {
  sequential: 'repeatOne',
  repeatOne: 'shuffle',
  shuffle: 'sequential',
};
