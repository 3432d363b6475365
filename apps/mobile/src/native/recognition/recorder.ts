import { CachesDirectoryPath, exists, mkdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { AudioSourceAndroidType, createSound, type AudioSet } from 'react-native-nitro-sound';
import type { Recorder, Recording } from '@/services/recognition/Recorder';
import { createId } from '../createId';

const SAMPLE_DIRECTORY = `${CachesDirectoryPath}/samples`;

const AUDIO_SETTINGS: AudioSet = {
  // 44.1 kHz mono AAC at 128 kb/s, in MP4.
  AudioQuality: 'medium',
  // This source has no noise suppression or gain control, which would distort music.
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
};

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

function createRecording(): Recording {
  // A new instance each time: a used one can answer a stop with its previous recording.
  const sound = createSound();
  const path = `${SAMPLE_DIRECTORY}/${createId()}.m4a`;

  return {
    async start() {
      await mkdir(SAMPLE_DIRECTORY);
      await sound.startRecorder(path, AUDIO_SETTINGS);
    },

    async stop() {
      const uri = await sound.stopRecorder();
      // Rejects for a missing file, which an upload would report as a network failure.
      const { size } = await stat(path);
      return { audio: { uri, name: 'sample.m4a', type: 'audio/mp4' }, byteCount: size };
    },

    delete: () => deletePath(path),
  };
}

export const recorder: Recorder = {
  createRecording,
  deleteAllRecordings: () => deletePath(SAMPLE_DIRECTORY),
};
