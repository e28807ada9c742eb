export * from './searched-ground';
