import type { RecognitionServices } from '@/services/recognition/RecognitionServices';

export function createRecognitionServices(): RecognitionServices {
  return {};
}
