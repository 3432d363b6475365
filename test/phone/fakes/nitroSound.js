import { jest } from '@jest/globals';
import { files } from './fileSystem';

function mockCreateSound() {
  let recordingUri = 'recorder already stopped';
  return {
    async startRecorder(path) {
      files.set(path, Buffer.alloc(160_000));
      recordingUri = `file://${path}`;
      return recordingUri;
    },
    stopRecorder: async () => recordingUri,
  };
}

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: mockCreateSound },
}));
