export * from './clickBuffer.ts';
export * from './clickSynthesis.ts';
export * from './settings.ts';
export * from './tapTempo.ts';
export * from './tempoMarking.ts';
export * from './timeline.ts';
export * from './timelineEdit.ts';
export { getStartOffset, type Segment } from './segment.ts';
