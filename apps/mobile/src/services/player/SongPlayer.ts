export type SongPlayer = object;
