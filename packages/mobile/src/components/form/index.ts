export * from './FormFields';
export * from './typed-numbers';
export * from './useZodForm';
export * from './useSubmit';
