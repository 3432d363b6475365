/** A value for `FormData.append`. React Native uploads a file from a reference to it. */
export type AudioFormPart = Blob | { uri: string; name: string; type: string };

/** One sample from the microphone. Call each method at most once, after the previous has settled. */
export interface Recording {
  start(): Promise<void>;
  /** Android may reject a stop that comes right after the start. */
  stop(): Promise<{ audio: AudioFormPart; byteCount: number }>;
  /** Deletes the sample, if any was written. */
  delete(): Promise<void>;
}

export interface Recorder {
  createRecording(): Recording;
  /** Deletes the samples left by a process that was killed during an attempt. */
  deleteAllRecordings(): Promise<void>;
}
