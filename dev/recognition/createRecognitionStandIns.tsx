export function createRecognitionStandIns() {
  return { services: {}, panel: null };
}
