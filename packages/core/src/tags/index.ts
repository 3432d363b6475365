export * from './cleanTags.ts';
