export * from './recordCodec.ts';
