export * from './FormFields';
export * from './typedNumbers';
export * from './useZodForm';
