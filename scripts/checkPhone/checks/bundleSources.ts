import { formatPath, readText, type Platform } from '../project.ts';
import { getBundlePath } from './bundle.ts';

const DEVELOPMENT_SOURCES = [
  /^(bench|dev|scripts|test)\//,
  /^(apps|packages)\/.*\.test\.tsx?$/,
  /node_modules\/(react-dom|react-native-web)\//,
];

/** The release bundle contains no development, test or browser code. */
export function checkBundleSources(platform: Platform): string[] {
  const sourceMap = JSON.parse(readText(`${getBundlePath(platform)}.map`)) as { sources: string[] };
  const sources = sourceMap.sources.map(formatPath);
  if (!sources.includes('apps/mobile/index.js')) {
    return ['The source map does not list apps/mobile/index.js'];
  }

  return sources
    .filter((source) => DEVELOPMENT_SOURCES.some((pattern) => pattern.test(source)))
    .map((source) => `${source} is in the release bundle`);
}
