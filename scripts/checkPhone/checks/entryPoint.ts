import { runCommand } from '../project.ts';

/** The Jest test of index.js passes. */
export async function checkEntryPoint(): Promise<string[]> {
  await runCommand('jest');
  return [];
}
