import type { Feature } from '../context';

export const maps: Feature = () => {};
