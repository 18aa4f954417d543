export * from './appearance-store';
export * from './metrics';
export * from './motion';
export * from './palette';
export * from './theme';
export * from './typography';
export * from './use-is-text-large';
