import path from 'node:path';
import { NODE_MODULES_DIRECTORY, runCommand, type Platform } from '../project.ts';
import { getBundlePath } from './bundle.ts';

export const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(
  NODE_MODULES_DIRECTORY,
  `hermes-compiler/hermesc/${HERMES_HOST}/hermesc`,
);

/** Hermes compiles the release bundle. */
export async function checkHermesBytecode(platform: Platform): Promise<string[]> {
  const bundlePath = getBundlePath(platform);
  await runCommand`${HERMES_COMPILER} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  return [];
}
