import type { Feature } from '../context';

export const trackers: Feature = () => {};
