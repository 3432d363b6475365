import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { encodeWav } from '@dev/audio/encodeWav.ts';
import { loadDemoCatalog } from '@dev/server/demoCatalog.ts';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { runCatalogCommand } from './support/processes.ts';
import { createTuneWav, postRecording } from './support/recordings.ts';
import { createTestBackend } from './support/testServer.ts';

const { database, databaseUrl, selectRows, startServer } = await createTestBackend();
const serverUrl = await startServer();
const tune = createTuneWav(1);

async function addFiles(contentsByPath) {
  const directory = await mkdtemp(join(tmpdir(), 'tactwell-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, contents] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), contents);
  }
  return runCatalogCommand(databaseUrl, 'add', directory);
}

async function recognizeTune() {
  return (await postRecording(serverUrl, tune)).json();
}

beforeEach(async () => {
  await database.query('TRUNCATE tracks, landmark_index RESTART IDENTITY CASCADE');
});

describe('catalog add', () => {
  it('makes a running server recognize the track, with its details from catalog.csv', async () => {
    await addFiles({
      'disc 1/one.wav': tune,
      'catalog.csv': 'file,artist,coverUrl\ndisc 1/one.wav,Kiln,https://example.com/one.jpg',
    });

    expect(await recognizeTune()).toMatchObject({
      title: 'one',
      artist: 'Kiln',
      coverUrl: 'https://example.com/one.jpg',
    });
  });

  it('names and skips bad files', async () => {
    const { stdout, stderr } = await addFiles({
      'lyrics.mp3': 'These are lyrics',
      'one.wav': tune,
      'silence.wav': encodeWav(new Float32Array(80_000), 8000),
    });

    expect(stderr).toContain('Skipped lyrics.mp3: The audio cannot be decoded');
    expect(stderr).toContain('Skipped silence.wav: The audio is silent');
    expect(stdout).toBe('1 added, 0 updated, 0 already present, 2 skipped');
  });

  it('updates a known file instead of adding it again', async () => {
    await addFiles({ 'one.wav': tune });
    await addFiles({ 'renamed.wav': tune, 'catalog.csv': 'file,title\nrenamed.wav,Corrected' });

    expect(await selectRows('tracks')).toMatchObject([{ id: 1, title: 'Corrected' }]);
  });

  it('adds nothing if catalog.csv is unreadable', async () => {
    await expect(addFiles({ 'one.wav': tune, 'catalog.csv': 'title\nOne' })).rejects.toMatchObject({
      stderr: 'Cannot read catalog.csv: no header row has a "file" column',
    });
    expect(await selectRows('tracks')).toEqual([]);
  });
});

describe('catalog list', () => {
  it('prints one line per track', async () => {
    await loadDemoCatalog(database);
    const { stdout } = await runCatalogCommand(databaseUrl, 'list');

    expect(stdout.split('\n')).toEqual([
      '1\t1:00\tPaper Lanterns\tThe Tide Clocks',
      '2\t1:00\tLast Tram Home\tOdile Marsh',
      '3\t1:00\tKitchen Radio\tNorth Stairs',
    ]);
  });
});

describe('catalog remove', () => {
  it('stops a running server from recognizing the track', async () => {
    await loadDemoCatalog(database);
    await runCatalogCommand(databaseUrl, 'remove', (await recognizeTune()).providerTrackId);

    expect(await recognizeTune()).toEqual({ matched: false });
  });

  it('fails for an unknown id', async () => {
    await expect(runCatalogCommand(databaseUrl, 'remove', 'seven')).rejects.toMatchObject({
      exitCode: 1,
      stderr: 'No track has the id "seven"',
    });
  });
});
