export function createRecognitionFakes() {
  return {};
}
