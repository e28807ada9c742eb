export * from './chunk-codec';
export * from './chunk-packs';
export * from './figures';
export * from './fix';
export * from './fix-filter';
export * from './shape';
