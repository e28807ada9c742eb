import { afterAll } from 'vitest';
import { startTestServer } from './test-server';

/** One server for a test file: `const server = await serverForTests()` at its top. */
export async function serverForTests(options = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.destroy());
  return server;
}
