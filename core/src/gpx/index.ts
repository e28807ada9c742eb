export * from './gpx';
export * from './read-gpx';
export * from './suggest-roles';
export * from './track-waypoints';
export * from './write-gpx';
