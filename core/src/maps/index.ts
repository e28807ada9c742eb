export * from './viewport';
