import type { Feature } from '../context';

export const plans: Feature = () => {};
