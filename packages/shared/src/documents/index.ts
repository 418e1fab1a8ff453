export * from './actions.ts';
export * from './draft.ts';
export * from './status.ts';
