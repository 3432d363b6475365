/** `volume` is from 0 to 1. */
export function formatVolume(volume: number): string {
  return `${Math.round(volume * 100)}%`;
}
