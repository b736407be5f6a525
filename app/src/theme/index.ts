export * from './palette';
export * from './theme.context';
export * from './use-wide';
