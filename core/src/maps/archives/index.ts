export * from './archive';
export * from './archive-index';
export * from './bytes';
export * from './cut';
export * from './import';
export * from './tile-grid';
