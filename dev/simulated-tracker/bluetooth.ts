import type { Services } from '@bringsel/mobile/src/services';

export const createSimulatedBluetooth: Services['createBluetooth'] = () => ({});
