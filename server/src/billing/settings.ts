import { z } from 'zod';

const page = z.url({ protocol: /^https?$/ }).optional();

export const storeSettings = {
  /** The bundle identifier on iOS and the package name on Android. */
  STORE_APP_ID: z.string().default('app.bringsel'),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  APPLE_ACCEPT_TEST_PURCHASES: z.stringbool('Set it to true or false').default(false),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  TERMS_URL: page,
  PRIVACY_URL: page,
};
