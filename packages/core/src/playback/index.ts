export * from './mode.ts';
export * from './navigation.ts';
export * from './playbackRecords.ts';
export * from './queue.ts';
export * from './songTap.ts';
