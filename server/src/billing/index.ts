import type { Feature } from '../context';

export const billing: Feature = () => {};
