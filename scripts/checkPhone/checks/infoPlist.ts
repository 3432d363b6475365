import path from 'node:path';
import plist from 'plist';
import { readText, requireFiles } from '../project.ts';

/** Info.plist has the entries whose absence iOS does not report: fonts and background audio. */
export function checkInfoPlist(): string[] {
  const [file] = requireFiles('ios/*/Info.plist');
  const info = plist.parse(readText(file)) as Record<string, string[]>;
  const expectedEntries = {
    UIAppFonts: requireFiles('src/assets/fonts/*.ttf').map((font) => path.basename(font)),
    UIBackgroundModes: ['audio'],
  };

  return Object.entries(expectedEntries).flatMap(([key, values]) =>
    values
      .filter((value) => !info[key]?.includes(value))
      .map((value) => `${key} does not list ${value}`),
  );
}
