import type { Recorder } from './Recorder';

export interface RecognitionServices {
  recorder: Recorder;
}
