export * from './arithmetic.ts';
export * from './currencies.ts';
export * from './format.ts';
export * from './parse.ts';
export * from './portions.ts';
export * from './totals.ts';
