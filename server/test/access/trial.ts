import { randomUUID } from 'node:crypto';
import { idForDraft } from '@bringsel/core';
import { isEqual, omit } from 'es-toolkit';

/** Ahead of every stored stamp, so that no attempt is dropped as outdated before its rights are checked. */
const winningStamp = () => Date.now() + 3_600_000;

const cursorsOf = new Map();

async function send(person, op, type, record, cursors = cursorsOf.get(person) ?? {}) {
  const change = { changeId: randomUUID(), op, type, record: { ...record, updatedAt: winningStamp() } };
  const { status, body } = await person.post('/api/sync', { changes: [change], cursors });
  if (status !== 200) throw new Error(`${op} ${type} answered ${status}: ${body.message}`);
  cursorsOf.set(person, {
    ...cursors,
    ...Object.fromEntries(body.pages.map(({ scope, cursor }) => [scope, cursor])),
  });
  return body;
}

/**
 * Tries one row of the table over HTTP. Each attempt says whether it got through, judged by what the
 * database holds afterwards, and leaves the world as it found it.
 */
export function trialOf({ people, onServer }, { type, author, fields, edit, standing, beside }, stored) {
  const draftBy = (name) => {
    const draft = fields(people[name].id);
    return { ...draft, id: idForDraft(type, draft, randomUUID) };
  };
  const draft = draftBy(author);
  const contentOf = async (id) => {
    const record = await stored(type, id);
    return record && omit(record, ['updatedAt']);
  };
  const companion = beside?.(draft);
  const companionId = randomUUID();
  let subject = null;

  const place = (record) =>
    onServer(async (records) => {
      await records.save(type, record);
      if (companion) await records.save(companion[0], { ...companion[1], id: companionId });
    });

  async function tryToMake(name, record) {
    await send(people[name], 'put', type, record);
    const made = await contentOf(record.id);
    if (!made) return false;
    await onServer((records) => records.remove(type, record.id));
    // Stored without its link to the team, it is a personal record and not the one that was tried.
    return ['orgId', 'sessionId'].every((link) => !record[link] || made[link] === record[link]);
  }

  /** Returns what the attempt made of the record. */
  async function tryOnSubject(name, op, patch) {
    await send(people[name], op, type, { ...subject, ...patch });
    const outcome = await contentOf(subject.id);
    if (!isEqual(outcome, subject)) await place(subject);
    return outcome;
  }

  return {
    carriesName: !isEqual(fields(people.member.id), fields(people.searcher.id)),
    make: (name) => tryToMake(name, draftBy(name)),
    makeForAuthor: (name) => name !== author && tryToMake(name, draftBy(author)),

    /** The attempts below need the author's record in place. */
    async withSubject(work) {
      if (!standing) await place(draft);
      subject = await contentOf(draft.id);
      try {
        return await work(subject);
      } finally {
        if (companion) await onServer((records) => records.remove(companion[0], companionId));
        if (!standing) await onServer((records) => records.remove(type, draft.id));
      }
    },
    async read(name) {
      const { results, pages } = await send(people[name], 'refresh', type, { id: subject.id }, {});
      const pulled = pages.some((page) =>
        page.records.some((entry) => entry.type === type && entry.record.id === subject.id),
      );
      if (pulled !== !!results[0].current) throw new Error(`For ${name}, pulling and asking by id disagree.`);
      return pulled;
    },
    async change(name) {
      const patch = typeof edit === 'function' ? edit(people[name].id) : edit;
      return !isEqual(await tryOnSubject(name, 'put', patch), subject);
    },
    delete: async (name) => !isEqual(await tryOnSubject(name, 'delete', {}), subject),
    async move(name, links) {
      const outcome = await tryOnSubject(name, 'put', links);
      return Object.entries(links).some(([field, id]) => outcome[field] === id);
    },
  };
}
