export * from './ads.ts';
export * from './entitlement.ts';
