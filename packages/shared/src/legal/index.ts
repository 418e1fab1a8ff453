export * from './identifiers.ts';
export * from './mentions.ts';
export * from './missing-details.ts';
export * from './titles.ts';
export * from './wording.ts';
