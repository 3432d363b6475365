import type { RecognitionServices } from '@/services/recognition/RecognitionServices';
import { browserRecorder } from './browserRecorder';
import { NearbyTunePanel } from './NearbyTunePanel';

export function createRecognitionStandIns() {
  const services: RecognitionServices = { recorder: browserRecorder };
  return { services, panel: <NearbyTunePanel /> };
}
