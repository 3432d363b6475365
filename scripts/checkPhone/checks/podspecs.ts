import path from 'node:path';
import { findFiles, formatPath, readText } from '../project.ts';

/** The `source_files` glob in each module's podspec matches all of the module's iOS source. */
export function checkPodspecs(): string[] {
  return findFiles('modules/*/*.podspec').flatMap((podspec) => {
    const pattern = /\.source_files\s*=\s*["'](.+?)["']/.exec(readText(podspec))?.[1];
    if (pattern === undefined) return [`${formatPath(podspec)}: source_files must be one glob`];

    const moduleDirectory = path.dirname(podspec);
    const podFiles = findFiles(pattern, moduleDirectory);
    return findFiles('**/*.{m,mm,swift}', moduleDirectory)
      .filter((file) => !podFiles.includes(file))
      .map((file) => `${formatPath(file)} does not match source_files "${pattern}"`);
  });
}
