import type { Services } from '@bringsel/mobile/src/services';

export const createSandboxBilling: Services['createBilling'] = () => ({});
