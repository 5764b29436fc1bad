export * from './cityNames';
export * from './dates';
export * from './languages';
export * from './timeZone';
export * from './translate';
export * from './translateError';
export * from './TranslationProvider';
export * from './types';
