import { readFileSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const NODE_MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/phone');

/** Runs a command in the app's directory. Rejects with the command's output if it fails. */
export const runCommand = execa({ cwd: APP_DIRECTORY, preferLocal: true });

/** Returns the absolute paths that match `pattern`, excluding build output and dependencies. */
export function findFiles(pattern: string, directory = APP_DIRECTORY): string[] {
  const ignore = ['**/{build,node_modules,Pods}/**'];
  return globSync(pattern, { cwd: directory, absolute: true, ignore }).sort();
}

/** Like `findFiles`, but throws on no match, so that a check cannot pass on empty input. */
export function requireFiles(pattern: string): [string, ...string[]] {
  const [first, ...rest] = findFiles(pattern);
  if (first === undefined) throw new Error(`No file in apps/mobile matches ${pattern}`);
  return [first, ...rest];
}

export function readText(file: string): string {
  return readFileSync(file, 'utf8');
}

export function formatPath(file: string): string {
  return path.relative(ROOT_DIRECTORY, file);
}
