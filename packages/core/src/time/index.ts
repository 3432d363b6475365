export * from './formatDuration.ts';
export * from './timestamp.ts';
export * from './units.ts';
