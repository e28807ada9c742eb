import { setTimeout as sleep } from 'node:timers/promises';
import type { App } from '../context';

const GRACE_MS = 20_000;
const SWEEP_MS = 100;

/** Call it before adding routes. The result closes the app, and lets the requests in hand finish. */
export function gracefulCloser(app: App) {
  // Fastify waits only for connections, and a handler goes on after its client has hung up.
  const inHand = new Set<Promise<unknown>>();
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        inHand.add(result);
        void Promise.allSettled([result]).then(() => inHand.delete(result));
      }
      return result;
    };
  });

  return async () => {
    // Left alone, the connection of a finished request would idle for over a minute.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
    const closed = app.close();
    await Promise.race([
      closed.then(() => Promise.allSettled(inHand)),
      sleep(GRACE_MS, null, { ref: false }),
    ]);
    app.server.closeAllConnections();
    await closed;
    clearInterval(sweep);
  };
}
