export * from './blind';
export * from './compare';
export * from './replay';
export * from './simplify';
