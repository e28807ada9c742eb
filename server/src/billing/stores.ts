import type { Settings } from '../settings';

export type Stores = Record<string, never>;

export const createStores = (_settings: Settings): Stores => ({});
