export * from './dailyUsage.ts';
