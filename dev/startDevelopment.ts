import { createServer } from 'vite';
import { exitWithError, getErrorMessage } from '../apps/server/src/errors.ts';
import { closeOnExitSignal } from '../apps/server/src/shutdown.ts';
import { ensureDevelopmentDatabase } from './server/databases.ts';
import { startDevelopmentServer } from './server/startDevelopmentServer.ts';

async function startDevelopment(): Promise<void> {
  const databaseUrl = await ensureDevelopmentDatabase().catch((error: unknown) => {
    console.warn(`Recognition and sign-in are off. ${getErrorMessage(error)}`);
    return null;
  });
  const apiServer = databaseUrl === null ? null : await startDevelopmentServer(databaseUrl);

  const previewServer = await createServer({ root: import.meta.dirname, clearScreen: false });
  closeOnExitSignal(() => Promise.all([previewServer.close(), apiServer?.close()]));
  await previewServer.listen();

  previewServer.printUrls();
  if (apiServer) console.log(`  ➜  API:     ${apiServer.listeningOrigin}/`);
}

await startDevelopment().catch(exitWithError);
