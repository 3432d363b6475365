import { z } from 'zod';
import { identityProviderSchema } from '../api/index.ts';
import { defineRecord } from '../records/index.ts';

const accountSchema = z.object({
  userId: z.string().min(1),
  provider: identityProviderSchema,
  displayName: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

/** Null while signed out. The session token is in the keychain, never here. */
export const accountRecord = defineRecord({
  key: 'account',
  label: 'account',
  schema: accountSchema.nullable(),
  defaultValue: null,
});

/** Apple reveals a name only on the first sign-in, so it is kept until the server has stored it. */
export const pendingNamesRecord = defineRecord({
  key: 'pendingAccountNames',
  label: 'account name',
  schema: z.partialRecord(identityProviderSchema, z.string().optional()),
  defaultValue: {},
});
