// `./archives` is left out on purpose: the app loads it only when it opens a map file.
export * from './offline-area';
export * from './tile-set';
export * from './utm-grid';
export * from './viewport';
