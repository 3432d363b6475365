export * from './account.ts';
export * from './recognition.ts';
export * from './status.ts';
