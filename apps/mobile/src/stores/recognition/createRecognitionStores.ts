import type { StoreDependencies } from '../StoreDependencies';
import { createHistoryStore } from './historyStore';
import { createRecognitionStore } from './recognitionStore';

export function createRecognitionStores(dependencies: StoreDependencies) {
  const history = createHistoryStore(dependencies);
  return { history, recognition: createRecognitionStore(dependencies, history) };
}
