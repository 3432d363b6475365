import { exitWithError } from '../../apps/server/src/errors.ts';
import { closeOnExitSignal } from '../../apps/server/src/shutdown.ts';
import { createTemporaryDatabase } from './databases.ts';
import { startDevelopmentServer } from './startDevelopmentServer.ts';

const database = await createTemporaryDatabase().catch(exitWithError);
closeOnExitSignal(database.drop);

await startDevelopmentServer(database.url).catch(async (error: unknown) => {
  await database.drop();
  exitWithError(error);
});
