export * from './format';
export * from './parse';
export { fromUtm, toUtm, utmZoneOf, type Utm } from './utm';
