import { readAppPackages } from '../packages.ts';
import { findFiles, PLATFORMS, runCommand, type Platform } from '../project.ts';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const NATIVE_SOURCES: Record<Platform, string> = {
  android: 'android/**/*.{java,kt}',
  ios: '{apple,ios}/**/*.{m,mm,swift}',
};

/** Every package with native source for a platform is autolinked on that platform. */
export async function checkAutolinking(): Promise<string[]> {
  const { stdout } = await runCommand('react-native', ['config']);
  const { dependencies } = JSON.parse(stdout) as CliConfig;

  return readAppPackages().flatMap(({ name, directory }) =>
    PLATFORMS.filter((platform) => findFiles(NATIVE_SOURCES[platform], directory).length > 0)
      .filter((platform) => !dependencies[name]?.platforms[platform])
      .map((platform) => `${name} has ${platform} source but is not autolinked`),
  );
}
