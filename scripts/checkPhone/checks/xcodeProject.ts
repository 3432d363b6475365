import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { formatPath, requireFiles } from '../project.ts';

function readTargetFiles(): string[] {
  const [projectFile] = requireFiles('ios/*.xcodeproj/project.pbxproj');
  const target = XcodeProject.open(projectFile).rootObject.getMainAppTarget('ios');
  if (!target) throw new Error(`${formatPath(projectFile)} has no app target`);

  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getRealPath());
}

/** The app target builds every source, resource and font on disk, and no missing file. */
export function checkXcodeProject(): string[] {
  const targetFiles = readTargetFiles();
  const expectedFiles = [
    ...requireFiles('ios/**/*.{m,mm,storyboard,swift,xcprivacy}'),
    ...requireFiles('ios/**/*.xcassets/Contents.json').map((file) => path.dirname(file)),
    ...requireFiles('src/assets/fonts/*.ttf'),
  ];

  return [
    ...expectedFiles
      .filter((file) => !targetFiles.includes(file))
      .map((file) => `${formatPath(file)} is not in the app target`),
    ...targetFiles
      .filter((file) => !existsSync(file))
      .map((file) => `${formatPath(file)} is in the app target but does not exist`),
  ];
}
