export * from './song.ts';
export * from './songSort.ts';
