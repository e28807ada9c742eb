import { RECORD_TYPES } from '@bringsel/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seedSampleTeam } from '../dev/seed';
import { issueToken } from '../server/src/auth/tokens';
import { apiClient } from '../server/test/api-client';
import { serverForTests } from '../server/test/server-for-tests';

const server = await serverForTests();
const sample = await seedSampleTeam(server.context);
const clientOf = async ({ id }) => apiClient(server.url, await issueToken(server.context, id));

const oddValue = fc.oneof(
  // Fastify refuses a whole body that holds this key.
  fc.jsonValue({ maxDepth: 2 }).filter((value) => !JSON.stringify(value).includes('__proto__')),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    "'; drop table users; --",
    '../../etc',
    'x'.repeat(20_000),
    '0000-00-00',
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
  ),
  fc.constantFrom(sample.kira.id, sample.organization.id, sample.handler.id),
  fc.uuid({ version: 4 }),
);

function expectAnswered({ status, body }, what) {
  expect(status, what).toBeLessThan(500);
  if (status >= 400 && body) expect(body.code, what).toMatch(/^[a-z_]+$/);
}

const routes = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method: method.toUpperCase(), path, operation })),
);

test.each(routes)(
  '$method $path answers odd input without a server error',
  async ({ method, path, operation }) => {
    const names = [
      ...(operation.parameters ?? []).map(({ name }) => name),
      ...Object.keys(operation.requestBody?.content['application/json']?.schema.properties ?? {}),
    ];
    const input = fc.record(Object.fromEntries(names.map((name) => [name, oddValue])));
    const inAddress = (value) =>
      encodeURIComponent(JSON.stringify(value).replaceAll('"', '').slice(0, 200)) || 'x';
    const user = await server.addUser();

    for (const [values, junk] of fc.sample(fc.tuple(input, fc.string({ unit: 'binary' })), {
      seed: 500,
      numRuns: 12,
    })) {
      const query = names.map((name) => `${name}=${inAddress(values[name])}`).join('&');
      const address = `${path.replace(/\{(.+?)\}/g, (_, name) => inAddress(values[name]))}?${query}`;
      for (const body of ['GET', 'HEAD'].includes(method) ? [undefined] : [JSON.stringify(values), junk]) {
        const reply = await user.request(method, address, body, { 'content-type': 'application/json' });
        expectAnswered(reply, `${address} ${body?.slice(0, 300)}`);
      }
    }
  },
);

test.each(RECORD_TYPES)('a %s with an odd value in any field is stored or refused', async (type) => {
  const [stored = { id: sample.kira.id }] = await server.context.records.reader().find(type, {});
  const owner = sample.members.find(({ id }) => Object.values(stored).includes(id)) ?? sample.admin;
  const fields = Object.keys(stored).filter((name) => !['id', 'updatedAt'].includes(name));
  const changes = [...fields, 'unknown'].flatMap((name, index) =>
    fc.sample(oddValue, { seed: index, numRuns: 7 }).map((value) => ({
      changeId: crypto.randomUUID(),
      type,
      op: 'put',
      record: { ...stored, [name]: value, updatedAt: Date.now() + index },
    })),
  );

  const reply = await (await clientOf(owner)).post('/api/sync', { changes: changes.slice(0, 200) });
  expect(reply.status).toBe(200);
  expect(reply.body.results).toHaveLength(Math.min(200, changes.length));
});

test('a body that is too large or nested without end is refused', async () => {
  const user = await server.addUser();
  const send = (path, body) => user.request('POST', path, body, { 'content-type': 'application/json' });
  expect((await send('/auth/sign-in', `"${'x'.repeat(300_000)}"`)).body.code).toBe('too_large');

  const nest = '['.repeat(200_000) + ']'.repeat(200_000);
  const record = `{"id":"${crypto.randomUUID()}","updatedAt":1,"ownerUserId":"${user.id}","name":${nest},"extra":${nest}}`;
  const reply = await send(
    '/api/sync',
    `{"changes":[{"changeId":"${crypto.randomUUID()}","type":"dog","op":"put","record":${record}}]}`,
  );
  expect(reply.body.results[0].refusal.code).toBe('invalid_input');
});
