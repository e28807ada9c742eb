import type { Stores } from '@bringsel/server/src/billing/stores';

export const sandboxStores = (): Stores => ({});
