import path from 'node:path';
import { formatPath, readText, requireFiles } from '../project.ts';

/** Every Kotlin file is in its package's directory, within the source set that Gradle compiles. */
export function checkKotlinPackages(): string[] {
  return requireFiles('{android,modules}/**/*.kt').flatMap((file) => {
    const packageName = /^package (\S+)/m.exec(readText(file))?.[1];
    if (packageName === undefined) return [`${formatPath(file)} declares no package`];

    const expectedDirectory = path.join('src/main/java', ...packageName.split('.'));
    if (path.dirname(file).endsWith(expectedDirectory)) return [];
    return [`${formatPath(file)} is not in ${expectedDirectory}`];
  });
}
