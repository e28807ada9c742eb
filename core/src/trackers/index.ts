export * from './fix-gate';
export * from './location-and-speed';
export * from './network-report';
export * from './nmea-reader';
export * from './nmea-sentence';
export * from './tracker-status';
