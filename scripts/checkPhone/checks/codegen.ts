import path from 'node:path';
import { globSync } from 'tinyglobby';
import { readAppPackages } from '../packages.ts';
import { NODE_MODULES_DIRECTORY, OUTPUT_DIRECTORY, runCommand, type Platform } from '../project.ts';

const GENERATOR = path.join(
  NODE_MODULES_DIRECTORY,
  'react-native/scripts/generate-codegen-artifacts.js',
);

/** Codegen accepts every spec and produces output for each package that has a `codegenConfig`. */
export async function checkCodegen(platform: Platform): Promise<string[]> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  await runCommand`node ${GENERATOR} -p . -t ${platform} -o ${outputDirectory}`;

  const hasOutput = (specName: string) =>
    globSync([`**/${specName}.h`, `**/${specName}/*`], { cwd: outputDirectory }).length > 0;

  return readAppPackages()
    .filter(({ codegenConfig }) => codegenConfig?.name && !hasOutput(codegenConfig.name))
    .map(({ name }) => `Codegen produced no output for ${name}`);
}
