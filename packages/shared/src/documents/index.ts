export * from './actions.ts';
export * from './draft.ts';
export * from './numbers.ts';
export * from './parts.ts';
export * from './payments.ts';
export * from './related.ts';
export * from './send-blockers.ts';
export * from './status.ts';
