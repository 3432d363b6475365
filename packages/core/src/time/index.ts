export * from './formatDuration.ts';
export * from './units.ts';
