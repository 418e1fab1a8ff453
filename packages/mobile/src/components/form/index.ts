export * from './FormFields';
export * from './typedNumbers';
export * from './useZodForm';
export * from './useSubmit';
