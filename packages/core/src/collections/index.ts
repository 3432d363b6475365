export * from './byId.ts';
