import type { Feature } from '../context';

export const alerts: Feature = () => {};
