import type { RecordOf, RecordReader, RecordType, Stamped } from '@bringsel/core';
import { groupBy, mapValues, uniq } from 'es-toolkit';
import type { DatabaseReader } from './reader';

type Equals = Record<string, string | { has: string }>;
type Question = { type: RecordType; where: Equals };

const asksForEqual = (where: object): where is Equals =>
  Object.values(where).every((wanted) => typeof (wanted?.has ?? wanted) === 'string');

const valueOf = (wanted: Equals[string]) => (typeof wanted === 'string' ? wanted : wanted.has);

function matching(found: Stamped[], where: Equals) {
  const conditions = Object.entries(where);
  return found.filter((record) =>
    conditions.every(([name, wanted]) =>
      typeof wanted === 'string' ? record[name] === wanted : (record[name] as string[]).includes(wanted.has),
    ),
  );
}

async function answerAll(records: DatabaseReader, questions: Question[]) {
  const answers = new Map<Question, Stamped[]>();
  const byFields = groupBy(questions, ({ type, where }) => [type, ...Object.keys(where)].join());
  for (const alike of Object.values(byFields)) {
    const { type, where } = alike[0]!;
    const anyOfThem = mapValues(where, (wanted, name) => {
      const values = uniq(alike.map((question) => valueOf(question.where[name]!)));
      return typeof wanted === 'string' ? { in: values } : { hasAny: values };
    });
    const found = await records.find(type, anyOfThem);
    for (const question of alike) answers.set(question, matching(found, question.where));
  }
  return answers;
}

/**
 * Lets rules that are written for one record run for hundreds at once: questions that are asked in the same
 * moment and differ only in their values become one query. It keeps its answers, so write nothing meanwhile.
 */
export function askingTogether(records: DatabaseReader): RecordReader {
  const known = new Map<string, Promise<Stamped[]>>();
  let gathered: Question[] = [];
  let answers: ReturnType<typeof answerAll>;
  let lastQuery: Promise<unknown> = Promise.resolve();

  /** A transaction's connection runs one query at a time. */
  function inTurn<Result>(query: () => Promise<Result>) {
    const result = lastQuery.then(query);
    lastQuery = result;
    return result;
  }

  async function gather(question: Question) {
    if (gathered.push(question) === 1) {
      answers = inTurn(async () => {
        await new Promise(process.nextTick);
        const questions = gathered;
        gathered = [];
        return answerAll(records, questions);
      });
    }
    return (await answers).get(question)!;
  }

  const reader: RecordReader = {
    async get(type, id) {
      if (id === null || records.remembers({ type, id })) return records.get(type, id);
      return (await reader.find(type, { id } as object))[0] ?? null;
    },
    find(type, where) {
      const key = JSON.stringify([type, where]);
      if (!known.has(key))
        known.set(
          key,
          asksForEqual(where) ? gather({ type, where }) : inTurn(() => records.find(type, where)),
        );
      return known.get(key) as Promise<RecordOf<typeof type>[]>;
    },
  };
  return reader;
}
