import type { MediaAsset } from '@tactwell/core/library';
import { randomInt, randomLcg } from 'd3-random';

/** The songs of the simulated phone. Each is a generated tune of the stated duration. */
export const DEVICE_SONGS: MediaAsset[] = [
  { title: 'A Map of Small Rivers', artist: 'Odile Marrowby', durationMs: 24_000 },
  { title: 'Copper Stairwell', artist: 'Juno Askwith Trio', durationMs: 31_000 },
  { title: 'Harbour Lanterns', artist: 'The Tin Orchards', durationMs: 18_000 },
  { title: 'Late Tram to Elmsby', artist: 'Pilar Venn', durationMs: 27_000 },
  { title: 'Lesson 14, slow take', artist: null, durationMs: 12_000 },
].map((song, index) => ({ ...song, id: String(index), uri: getTunePath(index) }));

const WORDS = `Amber Autumn Blue Bridge Café Canyon Clock Dance Distant Échos Evening Falling Field
  Garden Glass Golden Harbour Hollow Island Juniper Kite Lantern Letters Meadow Midnight Night North
  Ocean Øresund Paper Quiet Rain River Señal Silver Slow Stone Summer Thunder Train Über Valley Waltz
  Window Winter Yellow Zephyr Лето 夜の雨`.split(/\s+/);

const SONGS_PER_ALBUM = 12;

function getTunePath(index: number): string {
  return `device/${index}.wav`;
}

/** Returns `count` songs for trying a large library. They all play the tunes of `DEVICE_SONGS`. */
export function generateDeviceSongs(count: number): MediaAsset[] {
  const createRandomInt = randomInt.source(randomLcg(count));
  const pickWordIndex = createRandomInt(WORDS.length);
  const pickDurationMs = createRandomInt(60_000, 480_000);
  const createName = (length: number) =>
    Array.from({ length }, () => WORDS[pickWordIndex()]).join(' ');

  const albums = Array.from({ length: Math.ceil(count / SONGS_PER_ALBUM) }, () => ({
    artist: createName(2),
    album: createName(3),
  }));
  return Array.from({ length: count }, (_, index) => ({
    id: String(DEVICE_SONGS.length + index),
    uri: getTunePath(index % DEVICE_SONGS.length),
    title: index % 7 === 0 ? `${createName(2)} No. ${index % 120}` : createName(2 + (index % 3)),
    ...albums[Math.floor(index / SONGS_PER_ALBUM)],
    durationMs: pickDurationMs(),
  }));
}
