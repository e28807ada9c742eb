import type { Feature } from '../context';

export const trails: Feature = () => {};
