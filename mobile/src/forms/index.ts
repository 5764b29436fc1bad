export * from './fields';
export * from './inputProps';
export * from './useSubmit';
export * from './useZodForm';
