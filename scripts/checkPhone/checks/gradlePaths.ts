import { existsSync } from 'node:fs';
import path from 'node:path';
import { formatPath, readText, requireFiles } from '../project.ts';

const QUOTED_RELATIVE_PATH = /(?<=["'])\.\.\/[^"']+/g;

/** Every path that leaves a Gradle project exists, such as those to hoisted dependencies. */
export function checkGradlePaths(): string[] {
  return requireFiles('{android,modules}/**/*.gradle').flatMap((file) =>
    (readText(file).match(QUOTED_RELATIVE_PATH) ?? [])
      .filter((relativePath) => !existsSync(path.resolve(path.dirname(file), relativePath)))
      .map((relativePath) => `${formatPath(file)}: ${relativePath} does not exist`),
  );
}
