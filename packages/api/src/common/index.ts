export * from './api-error.ts';
export * from './clock.ts';
export * from './owner.ts';
export * from './paging.ts';
export * from './route.ts';
export * from './tokens.ts';
export * from './utc-day.ts';
