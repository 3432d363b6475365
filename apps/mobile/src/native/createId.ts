// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { v4 as uuidV4 } from 'uuid';

export function createId(): string {
  return uuidV4();
}
