import { relative, resolve } from 'node:path';
import { formatDuration } from '@tactwell/core/time';
import { SingleBar } from 'cli-progress';
import { program } from 'commander';
import { deleteTrack, listTracks } from './catalog/tracks.ts';
import { importFiles } from './catalogImport/importFiles.ts';
import { scanDirectory } from './catalogImport/scanDirectory.ts';
import { parseConfig, readEnvironment, type Config } from './config.ts';
import type { Database } from './database/database.ts';
import { openDatabase } from './database/openDatabase.ts';
import { exitWithError } from './errors.ts';

type CatalogCommand = (database: Database, argument: string, config: Config) => Promise<void>;

const addDirectory: CatalogCommand = async (database, argument, config) => {
  // npm runs scripts in the project's root and puts the caller's directory in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '', argument);
  const { files, warnings } = await scanDirectory(directory);

  const progressBar = new SingleBar({
    format: '[{bar}] {value}/{total} files, {eta_formatted} left',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  progressBar.start(files.length, 0);
  const { added, updated, unchanged, skipped } = await importFiles(database, files, {
    workerCount: Math.min(config.WORKER_COUNT, files.length),
    onFileProcessed: () => progressBar.increment(),
    onFileSkipped: (path, reason) =>
      warnings.push(`Skipped ${relative(directory, path)}: ${reason}`),
  }).finally(() => progressBar.stop());

  for (const warning of warnings) console.warn(warning);
  console.log(
    `${added} added, ${updated} updated, ${unchanged} already present, ${skipped} skipped`,
  );
};

const printTracks: CatalogCommand = async (database) => {
  const tracks = await listTracks(database);
  if (tracks.length === 0) console.warn('The catalog is empty');
  for (const { id, durationMs, title, artist } of tracks) {
    console.log([id, formatDuration(durationMs), title, artist].join('\t'));
  }
};

const removeTrack: CatalogCommand = async (database, id) => {
  if (!(await deleteTrack(database, id))) throw new Error(`No track has the id "${id}"`);
  console.log(`Removed track ${id}`);
};

function createAction(runCommand: CatalogCommand) {
  return async (argument: string) => {
    const config = parseConfig(readEnvironment());
    const database = await openDatabase(config.DATABASE_URL);
    await runCommand(database, argument, config).finally(() => database.end());
  };
}

program.name('npm run catalog --').description('Manage the songs that the server can recognize.');
program
  .command('add <folder>')
  .description('add the audio files in a folder and its subfolders')
  .action(createAction(addDirectory));
program
  .command('list')
  .description('print the id, length, title and artist of each track')
  .action(createAction(printTracks));
program.command('remove <id>').description('remove a track').action(createAction(removeTrack));

await program.parseAsync().catch(exitWithError);
