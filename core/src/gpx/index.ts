export * from './gpx';
export * from './read-gpx';
export * from './write-gpx';
