export function createRecognitionStandIns(_apiUrl: string) {
  return { services: {}, panel: null };
}
