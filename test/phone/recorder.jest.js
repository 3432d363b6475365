import { afterEach, expect, test } from '@jest/globals';
import { recorder } from '../../apps/mobile/src/native/recognition/recorder';
import { files } from './fakes/fileSystem';

async function startRecording() {
  const recording = recorder.createRecording();
  await recording.start();
  return recording;
}

afterEach(() => files.clear());

test('a recording stops as a typed reference to a file in the cache', async () => {
  const recording = await startRecording();
  expect((await recording.stop()).audio).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/app\/Caches\/samples\/[\da-f-]+\.m4a$/),
    name: 'sample.m4a',
    type: 'audio/mp4',
  });
});

test('stopping rejects when the file is missing', async () => {
  const recording = await startRecording();
  files.clear();
  await expect(recording.stop()).rejects.toThrow('ENOENT');
});

test('deleting a recording leaves the file of the next one', async () => {
  const recording = await startRecording();
  await recording.stop();
  await startRecording();
  await recording.delete();
  expect(files.size).toBe(1);
});
