export * from './events.ts';
export * from './state.ts';
export * from './transitions.ts';
