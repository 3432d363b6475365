import path from 'node:path';
import { APP_DIRECTORY, findFiles, NODE_MODULES_DIRECTORY, readText } from './project.ts';

interface Package {
  name: string;
  directory: string;
  dependencies?: Record<string, string>;
  codegenConfig?: { name?: string };
}

function readPackage(directory: string): Package {
  const manifest = JSON.parse(readText(path.join(directory, 'package.json'))) as Package;
  return { ...manifest, directory };
}

/** Returns the app's own modules, whether or not it depends on them, and its other dependencies. */
export function readAppPackages(): Package[] {
  const modules = findFiles('modules/*/package.json').map((file) =>
    readPackage(path.dirname(file)),
  );
  const libraries = Object.keys(readPackage(APP_DIRECTORY).dependencies ?? {})
    .filter((name) => !modules.some((module) => module.name === name))
    .map((name) => readPackage(path.join(NODE_MODULES_DIRECTORY, name)));
  return [...modules, ...libraries];
}
