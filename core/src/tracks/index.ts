export * from './chunk-codec';
export * from './chunk-packs';
export * from './figures';
export * from './shape';
