export * from './clamp.ts';
