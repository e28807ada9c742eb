export * from './pattern';
export * from './polygon';
export * from './shapes';
