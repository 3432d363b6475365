import { z } from 'zod';
import { metronomeSettingsSchema } from '../metronome/index.ts';
import { createNameSchema } from '../names/index.ts';
import { defineListRecord, defineRecord } from '../records/index.ts';

export const PRESET_SLOTS = [1, 2, 3, 4, 5] as const;
export const MAX_PRESET_NAME_LENGTH = 30;

const presetSchema = z.object({
  id: z.string().min(1),
  name: createNameSchema(MAX_PRESET_NAME_LENGTH),
  settings: metronomeSettingsSchema,
  slot: z.literal(PRESET_SLOTS),
});

export type Preset = z.infer<typeof presetSchema>;
export type PresetSlot = Preset['slot'];

export const presetsRecord = defineListRecord({
  key: 'presets',
  label: 'presets',
  schema: presetSchema,
});

export const loadedPresetIdRecord = defineRecord({
  key: 'loadedPresetId',
  label: 'preset selection',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Returns the lowest unoccupied slot, or null if all are occupied. */
export function findFreeSlot(presets: readonly Preset[]): PresetSlot | null {
  return PRESET_SLOTS.find((slot) => presets.every((preset) => preset.slot !== slot)) ?? null;
}

/** Adds `preset` unless its slot is occupied, so a repeated save creates one record. */
export function addPreset(presets: Preset[], preset: Preset): Preset[] {
  return presets.some(({ slot }) => slot === preset.slot) ? presets : [...presets, preset];
}
