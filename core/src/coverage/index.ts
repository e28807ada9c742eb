export * from './search-effort';
export * from './searched-ground';
