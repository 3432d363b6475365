import path from 'node:path';
import { OUTPUT_DIRECTORY, runCommand, type Platform } from '../project.ts';

export function getBundlePath(platform: Platform): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
}

/** Metro builds the release bundle. Later checks read it and its source map. */
export async function checkBundle(platform: Platform): Promise<string[]> {
  const bundlePath = getBundlePath(platform);
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified source to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return [];
}
