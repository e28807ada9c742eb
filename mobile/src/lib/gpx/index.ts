export * from './pick-gpx';
export * from './share-gpx';
