export * from './audioFormats.ts';
export * from './mediaAssets.ts';
export * from './song.ts';
export * from './songIndex.ts';
export * from './songSort.ts';
