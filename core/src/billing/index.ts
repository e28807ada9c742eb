export * from './entitlement';
export * from './shop';
export * from '../account-settings';
