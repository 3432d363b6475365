export function createFakeSongPlayer(_audioPlatform) {
  return {};
}
