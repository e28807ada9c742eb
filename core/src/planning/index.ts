export * from './drawing';
export * from './grips';
export * from './pattern';
export * from './plan-gpx';
export * from './polygon';
export * from './shapes';
