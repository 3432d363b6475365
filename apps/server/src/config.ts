import { availableParallelism } from 'node:os';
import dotenv from 'dotenv';
import { z } from 'zod';
import { describeIssues } from './errors.ts';

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number('must be a number').int().min(1);

const commaListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('must be set, in the environment or in .env')
      .regex(/^postgres(ql)?:\/\//, 'must look like postgresql://user:password@host/database'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8787),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXIES: commaListSchema,
    RATE_LIMIT_PER_MINUTE: countSchema.default(60),
    WORKER_COUNT: countSchema.default(Math.min(availableParallelism(), 8)),
    MAX_QUEUED_RECOGNITIONS: countSchema.default(64),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().optional(),
    GOOGLE_CLIENT_IDS: commaListSchema,
  })
  .readonly();

export type Config = z.infer<typeof configSchema>;

/** Returns the process's variables, then those of `.env`. A blank variable counts as unset. */
export function readEnvironment(): Environment {
  const environment = { ...process.env };
  dotenv.config({ processEnv: environment, quiet: true });
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Throws an error that names every invalid variable. */
export function parseConfig(environment: Environment): Config {
  const { data, error } = configSchema.safeParse(environment);
  if (error) throw new Error(describeIssues(error));
  return data;
}
