import type { Feature } from '../context';

export const organizations: Feature = () => {};
