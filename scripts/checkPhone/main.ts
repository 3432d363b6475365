// Checks as much of the Android and iOS builds as is possible without their SDKs.

import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidReferences } from './checks/androidReferences.ts';
import { checkAutolinking } from './checks/autolinking.ts';
import { checkBundle } from './checks/bundle.ts';
import { checkBundleSources } from './checks/bundleSources.ts';
import { checkCodegen } from './checks/codegen.ts';
import { checkEntryPoint } from './checks/entryPoint.ts';
import { checkGradlePaths } from './checks/gradlePaths.ts';
import { checkHermesBytecode } from './checks/hermesBytecode.ts';
import { checkInfoPlist } from './checks/infoPlist.ts';
import { checkKotlinPackages } from './checks/kotlinPackages.ts';
import { checkPodspecs } from './checks/podspecs.ts';
import { checkSourceSyntax } from './checks/sourceSyntax.ts';
import { checkTagReader } from './checks/tagReader.ts';
import { checkXcodeProject } from './checks/xcodeProject.ts';
import { checkXmlSyntax } from './checks/xmlSyntax.ts';
import { OUTPUT_DIRECTORY, PLATFORMS } from './project.ts';

/** Fails by returning at least one error message, or by throwing. */
type Check = () => string[] | Promise<string[]>;

async function runCheck(name: string, check: Check): Promise<void> {
  const errors = await Promise.resolve()
    .then(check)
    .catch((error: unknown) => [String(error)]);

  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) console.log(`     ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

await runCheck('Kotlin and Swift syntax', checkSourceSyntax);
await runCheck('XML and plist syntax', checkXmlSyntax);
await runCheck('Kotlin packages', checkKotlinPackages);
await runCheck('Android references', checkAndroidReferences);
await runCheck('Gradle paths', checkGradlePaths);
await runCheck('Xcode project', checkXcodeProject);
await runCheck('Info.plist', checkInfoPlist);
await runCheck('Podspecs', checkPodspecs);
await runCheck('Autolinking', checkAutolinking);
for (const platform of PLATFORMS) {
  await runCheck(`Codegen (${platform})`, () => checkCodegen(platform));
  await runCheck(`Release bundle (${platform})`, () => checkBundle(platform));
  await runCheck(`Bundle sources (${platform})`, () => checkBundleSources(platform));
  await runCheck(`Hermes bytecode (${platform})`, () => checkHermesBytecode(platform));
}
await runCheck('Tag reader', checkTagReader);
await runCheck('Entry point', checkEntryPoint);
