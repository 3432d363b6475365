export * from './cleanTags.ts';
export * from './tagInput.ts';
