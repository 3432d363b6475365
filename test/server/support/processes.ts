import { join } from 'node:path';
import { execa } from 'execa';

type Variables = Record<string, string>;

function runEntryPoint(fileName: string, args: string[], env: Variables) {
  const path = join(import.meta.dirname, '../../../apps/server/src', fileName);
  return execa(process.execPath, ['--import', 'tsx', path, ...args], { env, all: true });
}

/** Runs `npm run catalog`'s entry point. Rejects if its exit code is not 0. */
export function runCatalogCommand(databaseUrl: string, ...args: string[]) {
  return runEntryPoint('catalogCli.ts', args, { DATABASE_URL: databaseUrl });
}

/** Runs `npm run server`'s entry point on a free port. `stop` resolves to its result. */
export async function startProductionServer(env: Variables) {
  const address = { HOST: '127.0.0.1', PORT: '0' };
  const server = runEntryPoint('main.ts', [], { ...address, LOG_LEVEL: 'info', ...env });
  const stop = () => {
    server.kill();
    return server;
  };

  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (chunk: Buffer) => {
      const loggedUrl = /listening at (http:[^"]+)/.exec(chunk.toString())?.[1];
      if (loggedUrl) resolve(loggedUrl);
    });
    server.catch(reject);
  });
  return { url, stop };
}
