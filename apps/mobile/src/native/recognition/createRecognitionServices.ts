import type { RecognitionServices } from '@/services/recognition/RecognitionServices';
import { recorder } from './recorder';

export function createRecognitionServices(): RecognitionServices {
  return { recorder };
}
