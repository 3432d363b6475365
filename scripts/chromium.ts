import which from 'which';

/** Playwright launch options for the system's Chromium, shared by tests, benchmarks and scripts. */
export function getChromiumLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      ...extraArgs,
    ],
  };
}
