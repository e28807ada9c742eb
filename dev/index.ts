import { realServices } from '@bringsel/mobile/src/real-services';
import { startApp } from '@bringsel/mobile/src/start-app';
import { createSandboxBilling } from './sandbox-store/billing';
import { createSimulatedBluetooth } from './simulated-tracker/bluetooth';

startApp({
  ...realServices,
  // Expo's dev server is not the API, so `npm run dev` says where that is.
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? realServices.defaultServerUrl,
  createBilling: createSandboxBilling,
  createBluetooth: createSimulatedBluetooth,
});
