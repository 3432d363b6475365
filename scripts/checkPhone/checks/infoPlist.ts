import path from 'node:path';
import plist from 'plist';
import { readText, requireFiles } from '../project.ts';

/** Without one of these, iOS terminates the app or App Store Connect rejects it. */
const REQUIRED_KEYS = [
  'NSAppleMusicUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'UIApplicationSceneManifest',
];

/** Info.plist has the entries whose absence a build does not report. */
export function checkInfoPlist(): string[] {
  const [file] = requireFiles('ios/*/Info.plist');
  const info = plist.parse(readText(file)) as Record<string, string[]>;
  const expectedEntries = {
    UIAppFonts: requireFiles('src/assets/fonts/*.ttf').map((font) => path.basename(font)),
    UIBackgroundModes: ['audio'],
  };

  return [
    ...REQUIRED_KEYS.filter((key) => !info[key]).map((key) => `${key} is missing or empty`),
    ...Object.entries(expectedEntries).flatMap(([key, values]) =>
      values
        .filter((value) => !info[key]?.includes(value))
        .map((value) => `${key} does not list ${value}`),
    ),
  ];
}
