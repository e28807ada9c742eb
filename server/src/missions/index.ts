import type { Feature } from '../context';

export const missions: Feature = () => {};
