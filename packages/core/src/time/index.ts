export * from './formatDuration.ts';
