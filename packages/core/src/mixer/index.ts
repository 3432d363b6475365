export * from './layers.ts';
export * from './levels.ts';
export * from './mixes.ts';
export * from './sleepTimer.ts';
export * from './sounds.ts';
