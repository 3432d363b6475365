/** Returns "1 song" or "1,200 songs". */
export function formatSongCount(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'song' : 'songs'}`;
}
