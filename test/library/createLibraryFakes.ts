export function createLibraryFakes() {
  return {};
}
