import { Refusal } from '@bringsel/core';
import type { App, Context } from '../context';
import { findToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    tokenId: string;
  }
  interface FastifyContextConfig {
    /** The route needs no session token. */
    public?: boolean;
  }
}

export const bearerToken = (header: string | undefined) => header?.match(/^Bearer +(\S+)$/i)?.[1];

/** Every API route needs a token unless it says otherwise. */
export function requireTokens(app: App, context: Context) {
  app.decorateRequest('userId', '');
  app.decorateRequest('tokenId', '');
  app.addHook('onRoute', (route) => {
    if (route.config?.public) route.schema = { ...route.schema, security: [] };
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    const holder = await findToken(context, bearerToken(request.headers.authorization));
    if (!holder) throw new Refusal('signed_out', 'Sign in first.', { status: 401 });
    Object.assign(request, holder);
  });
}
