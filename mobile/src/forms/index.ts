export * from './fields';
export * from './useSubmit';
export * from './useZodForm';
