export * from './colors';
export * from './createStyles';
export * from './metrics';
export * from './motion';
export * from './typography';
