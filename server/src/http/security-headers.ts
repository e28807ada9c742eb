import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings';

/** The web app keeps its token in local storage, so no script but our own may run and nothing may leave. */
export function securityHeaders({ EXPO_PUBLIC_SENTRY_DSN: dsn, PUBLIC_URL }: Settings): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ['blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...(dsn ? [new URL(dsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
  };
}
