import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Settings } from '../settings';
import { StartupProblem } from '../startup';
import { appleStore } from './apple';
import { googleStore } from './google';
import type { Store } from './store';

/** By the name that the app sends with a receipt. */
export type Stores = ReadonlyMap<string, Store>;

const APPLE_SETTINGS = [
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILE',
] as const;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** The stores that the settings hold keys for. Without any, no purchase counts. */
export function createStores(settings: Settings): Stores {
  const stores = new Map<string, Store>();
  if (APPLE_SETTINGS.some((name) => settings[name])) stores.set('apple', configureApple(settings));
  if (settings.GOOGLE_SERVICE_ACCOUNT_FILE) stores.set('google', configureGoogle(settings));
  return stores;
}

function configureApple(settings: Settings) {
  const missing = APPLE_SETTINGS.filter((name) => !settings[name]);
  if (missing.length > 0) throw new StartupProblem(`The App Store also needs ${missing.join(' and ')}.`);
  return appleStore({
    bundleId: settings.STORE_APP_ID,
    issuerId: settings.APPLE_ISSUER_ID!,
    keyId: settings.APPLE_KEY_ID!,
    privateKey: readKeyFile(settings, 'APPLE_KEY_FILE', 'an In-App Purchase key (.p8)', createPrivateKey),
    root: readKeyFile(
      settings,
      'APPLE_ROOT_CERTIFICATE_FILE',
      'a certificate',
      (bytes) => new X509Certificate(bytes),
    ),
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      ...(settings.APPLE_ACCEPT_TEST_PURCHASES && { Sandbox: 'https://api.storekit-sandbox.apple.com' }),
    },
  });
}

function configureGoogle(settings: Settings) {
  const account = readKeyFile(
    settings,
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    "a service account's JSON key",
    (bytes) => serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(bytes))),
  );
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return googleStore({
    packageName: settings.STORE_APP_ID,
    apiUrl: 'https://androidpublisher.googleapis.com',
    accessToken: async () => (await client.getAccessToken()).token!,
  });
}

function readKeyFile<Key>(
  settings: Settings,
  name: keyof Settings & `${string}_FILE`,
  expected: string,
  parse: (bytes: Buffer) => Key,
): Key {
  try {
    return parse(readFileSync(settings[name]!));
  } catch {
    // A parser's own message may quote the key.
    throw new StartupProblem(`${name}: ${settings[name]} cannot be read, or is not ${expected}.`);
  }
}
