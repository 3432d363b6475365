export function createLibraryStandIns() {
  return { services: {}, panel: null };
}
