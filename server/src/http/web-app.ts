import { notFound } from '@bringsel/core';
import serveStatic from '@fastify/static';
import type { App } from '../context';

/** Files whose name holds a hash of their content. */
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: App, folder: string | undefined) {
  await app.register(async (site) => {
    if (folder) await site.register(serveStatic, { root: folder, preCompressed: true, cacheControl: false });

    site.addHook('onSend', async (request, reply) => {
      const lasts = reply.statusCode === 200 && FINGERPRINTED.test(request.url);
      reply.header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
    });

    site.setNotFoundHandler((request, reply) => {
      const wantsScreen = request.method === 'GET' && request.headers.accept?.includes('text/html');
      if (!folder || !wantsScreen || request.url.startsWith('/api/')) throw notFound();
      return reply.sendFile('index.html');
    });
  });
}
