import { findFiles, formatPath, readText, requireFiles } from '../project.ts';

const SOURCE_SET = 'android/app/src/main';
const CLASS_REFERENCE = /(?<=android:name=")\.[\w.]+/g;
// Resources with the abc_ prefix belong to AppCompat.
const RESOURCE_REFERENCE = /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)[\w.]+/g;

function isClassDefined(reference: string): boolean {
  return findFiles(`${SOURCE_SET}/java/**${reference.replaceAll('.', '/')}.kt`).length > 0;
}

function isResourceDefined(reference: string): boolean {
  const [type = '', name = ''] = reference.slice(1).split('/');
  return (
    findFiles(`${SOURCE_SET}/res/${type}*/${name}.*`).length > 0 ||
    findFiles(`${SOURCE_SET}/res/values/*.xml`).some((file) =>
      readText(file).includes(`<${type} name="${name}"`),
    )
  );
}

/** Every app class and resource that the manifest or another resource names is defined. */
export function checkAndroidReferences(): string[] {
  return requireFiles(`${SOURCE_SET}/**/*.xml`).flatMap((file) => {
    const text = readText(file);
    const classes = text.match(CLASS_REFERENCE) ?? [];
    const resources = text.match(RESOURCE_REFERENCE) ?? [];
    return [
      ...classes.filter((reference) => !isClassDefined(reference)),
      ...resources.filter((reference) => !isResourceDefined(reference)),
    ].map((reference) => `${formatPath(file)}: ${reference} is not defined`);
  });
}
