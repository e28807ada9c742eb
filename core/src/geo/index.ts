export * from './distance';
export * from './local-plane';
export * from './points';
