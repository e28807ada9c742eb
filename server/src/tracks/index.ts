import type { Feature } from '../context';

export const tracks: Feature = () => {};
