export * from './entitlement';
export * from './shop';
