export * from './byId.ts';
export * from './sortNewestFirst.ts';
