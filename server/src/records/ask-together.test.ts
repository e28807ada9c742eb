import { randomUUID } from 'node:crypto';
import { definitionOf, dependantsOf, RECORD_TYPES } from '@bringsel/core';
import { expect, test, vi } from 'vitest';
import { seedSampleTeam } from '../../../dev/seed';
import { serverForTests } from '../../test/server-for-tests';
import { askingTogether } from './ask-together';

const server = await serverForTests();
const { records } = server.context;
await seedSampleTeam(server.context);

const inAnyOrder = (items) => items.map((item) => JSON.stringify(item)).sort();

async function surroundingsOf({ type, id }, reader) {
  const record = await reader.get(type, id);
  const readers = record ? await definitionOf(type).readers(record, reader) : [];
  return [inAnyOrder(readers), inAnyOrder(await dependantsOf({ type, id }, reader))];
}

test('every record of the sample team gets the answers that it gets alone, from a fraction of the queries', async () => {
  const keys = [{ type: 'track', id: randomUUID() }];
  for (const type of RECORD_TYPES)
    for (const { id } of await records.reader().find(type, {})) keys.push({ type, id });

  const [alone, shared] = [records.reader(), records.reader()];
  const [queriesAlone, queriesTogether] = [alone, shared].map(
    (reader) => vi.spyOn(reader, 'find').mock.calls,
  );
  const expected = [];
  for (const key of keys) expected.push(await surroundingsOf(key, alone));

  const together = askingTogether(shared);
  expect(await Promise.all(keys.map((key) => surroundingsOf(key, together)))).toEqual(expected);
  expect(queriesTogether.length).toBeLessThan(queriesAlone.length / 5);
}, 120_000);
