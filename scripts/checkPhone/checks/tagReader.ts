import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  matchesSample,
  readSample,
  SAMPLES,
  type SampleResult,
} from '../../../test/library/samples.ts';
import { NODE_MODULES_DIRECTORY, OUTPUT_DIRECTORY, readText, runCommand } from '../project.ts';
import { HERMES_HOST } from './hermesBytecode.ts';

const HERMES_VM = path.join(NODE_MODULES_DIRECTORY, `hermes-engine-cli/${HERMES_HOST}/hermes`);
const ENTRY_PATH = path.join(import.meta.dirname, '../tagReaderEntry.js');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'tagReader.bundle');

function createPrelude(): string {
  const sampleFiles = SAMPLES.map(({ file }) => ({
    name: file,
    base64: readSample(file).toString('base64'),
  }));
  // The app's Hermes has TextEncoder, but the older VM on npm does not. The reader never calls it.
  return `var sampleFiles = ${JSON.stringify(sampleFiles)};\nfunction TextEncoder() {}\n`;
}

/** The tag reader, bundled by Metro and run on Hermes, reads every sample as expected. */
export async function checkTagReader(): Promise<string[]> {
  await runCommand`react-native bundle --platform=android --dev=false --minify=false
    --entry-file=${ENTRY_PATH} --bundle-output=${BUNDLE_PATH}`;
  writeFileSync(BUNDLE_PATH, createPrelude() + readText(BUNDLE_PATH));

  const { stdout } = await runCommand`${HERMES_VM} -w ${BUNDLE_PATH}`;
  const outputs = JSON.parse(stdout) as { result: SampleResult }[];
  return SAMPLES.flatMap((sample, index) => {
    const output = outputs[index];
    const isExpected = output && matchesSample(output.result, sample);
    return isExpected ? [] : [`${sample.file} was read as ${JSON.stringify(output)}`];
  });
}
