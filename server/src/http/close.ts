import type { App } from '../context';

const GRACE_MS = 20_000;
const SWEEP_MS = 100;

/** Lets the requests in hand finish. Left alone, their connections would then idle for over a minute. */
export async function closeGracefully(app: App) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
