import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { apiClient } from '../../test/api-client';
import { serverForTests } from '../../test/server-for-tests';

const server = await serverForTests();
const PATIENCE_MS = 20_000;

async function expectAnswered(live) {
  live.send('ping');
  await vi.waitFor(() => expect(live.received('pong')).not.toHaveLength(0), PATIENCE_MS);
}

test('a wrong token is turned away', async () => {
  expect(await (await apiClient(server.url, 'made-up').connect()).closed).toBe(4401);
});

test.each([
  ['malformed', ({ socket }) => socket.send('{'), 1008],
  ['oversized', ({ send }) => send('ping', 'x'.repeat(20_000)), 1009],
  ['flooding', ({ send }) => Array.from({ length: 300 }, () => send('ping')), 1006],
])('a %s client is dropped, and others go on', async (_kind, misbehave, closeCode) => {
  const [rowdy, calm] = [await (await server.addUser()).connect(), await (await server.addUser()).connect()];
  rowdy.socket.on('error', () => {});
  misbehave(rowdy);
  expect(await rowdy.closed).toBe(closeCode);
  await expectAnswered(calm);
});

test('a burst of changes gives one hint at once, and one after it', async () => {
  const anna = await server.addUser();
  const live = await anna.connect();
  for (let change = 0; change < 50; change++) server.context.sockets.sendHere([anna.id], 'sync.changed');
  await expectAnswered(live);
  expect(live.received('sync.changed')).not.toHaveLength(0);
  await vi.waitFor(() => expect(live.received('sync.changed')).toHaveLength(2), PATIENCE_MS);
});

test('a client that stops reading is dropped before its backlog grows', async () => {
  const anna = await server.addUser();
  const slow = await anna.connect();
  slow.socket.pause();
  for (let sent = 0; sent < 10_000; sent++)
    server.context.sockets.sendHere([anna.id], 'note', 'x'.repeat(4_000));
  slow.socket.resume();
  expect(await slow.closed).toBe(1006);
  expect(slow.received('note').length).toBeLessThan(5_000);
});

test('after the database drops its connections, clients are told to reconnect and hear of changes again', async () => {
  const anna = await server.addUser();
  const before = await anna.connect();
  await server.context.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()`,
  );
  expect(await before.closed).toBe(1012);

  const after = await anna.connect();
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  await vi.waitFor(() => expect(after.received('sync.changed')).toHaveLength(1), PATIENCE_MS);
});
