import { z } from 'zod';
import { createNameSchema } from '../names/index.ts';
import { defineListRecord } from '../records/index.ts';
import { timestampSchema } from '../time/index.ts';
import { layerSchema } from './layers.ts';

export const MAX_MIX_NAME_LENGTH = 40;
const MAX_LAYER_COUNT = 12;

/** A mix is stored in at most 1 KB. */
export const MIXES_PER_CHUNK = 200;

const mixSchema = z.object({
  id: z.string().min(1),
  name: createNameSchema(MAX_MIX_NAME_LENGTH),
  layers: z.array(layerSchema).min(1).max(MAX_LAYER_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Mix = z.infer<typeof mixSchema>;

export const mixesRecord = defineListRecord({ key: 'mixes', label: 'mixes', schema: mixSchema });
