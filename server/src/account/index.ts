import type { Feature } from '../context';

export const account: Feature = () => {};
