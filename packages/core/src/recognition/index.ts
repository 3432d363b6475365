export * from './history.ts';
export * from './listening.ts';
