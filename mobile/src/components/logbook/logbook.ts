import { currentVaccinations, field, trainingTotals, type Dog, type TrainingRecord } from '@bringsel/core';
import dayjs from 'dayjs';
import { compact, groupBy, sortBy } from 'es-toolkit';
import i18next from 'i18next';
import { z } from 'zod';
import type { LocalStore } from '../../lib/db/store';
import { joinParts, type Format } from '../../lib/format';
import { missionsOfDog } from '../../lib/missions/missions-of-dog';
import { describeConditions } from '../training/describe-conditions';

export const LOGBOOK_PARTS = [
  'training',
  'notes',
  'feedback',
  'qualifications',
  'vaccinations',
  'missions',
] as const;

export const selectionSchema = z
  .object({
    from: field.optional(field.day()),
    to: field.day(),
    parts: z.array(z.enum(LOGBOOK_PARTS)).min(1),
  })
  .refine(({ from, to }) => !from || from <= to, { path: ['to'], error: 'period_reversed' });
export type Selection = z.infer<typeof selectionSchema>;

/** All of it is plain text. `remarks` run across the table, under the row's cells. */
export type LogbookTable = {
  title: string;
  headings: string[];
  rows: { cells: string[]; remarks?: string[] }[];
};
export type Logbook = { title: string; lines: string[]; tables: LogbookTable[] };

type Sources = { store: LocalStore; dog: Dog; format: Format; nameOf(userId: string | null): string };

export async function compileLogbook(sources: Sources, { from, to, parts }: Selection): Promise<Logbook> {
  const { t } = i18next;
  const { store, dog, format, nameOf } = sources;
  const period = { gte: from ? dayjs(from).valueOf() : 0, lte: dayjs(to).endOf('day').valueOf() };
  const trainings = await store.list('trainingRecord', {
    where: { dogId: dog.id, date: period },
    orderBy: 'date',
  });
  const { count, hours, successPercent } = trainingTotals(trainings);
  const withTraining = (['training', 'notes', 'feedback'] as const).some((part) => parts.includes(part));

  const tables = [
    parts.includes('qualifications') && (await qualificationTable(sources, from, to)),
    parts.includes('vaccinations') && (await vaccinationTable(sources, to)),
    parts.includes('missions') && (await missionTable(sources, period)),
    withTraining && (await trainingTable(sources, trainings, parts)),
  ];
  const lines = [
    joinParts(dog.breed, dog.birthDate && t('logbook.born', { date: format.date(dog.birthDate) })),
    `${t('training.handler')}: ${nameOf(dog.ownerUserId)}`,
    `${t('logbook.period')}: ${format.date(from ?? trainings[0]?.date ?? to)} – ${format.date(to)}`,
    withTraining &&
      count > 0 &&
      t('logbook.totals', { count, hours: format.number(hours, 1), success: format.percent(successPercent) }),
  ];
  return {
    title: t('logbook.titleFor', { name: dog.name }),
    lines: compact(lines),
    tables: compact(tables).filter(({ rows }) => rows.length > 0),
  };
}

async function qualificationTable({ store, dog, format, nameOf }: Sources, from: string | null, to: string) {
  const { t } = i18next;
  const issued = await store.list('qualification', {
    where: { ownerId: dog.ownerUserId, issuedOn: { lte: to } },
    orderBy: 'issuedOn',
  });
  return {
    title: t('qualifications.title'),
    headings: [
      t('qualifications.issuedOn'),
      t('recordTypes.qualification'),
      t('logbook.holder'),
      t('qualifications.expiresOn'),
    ],
    rows: issued
      .filter(
        ({ dogId, expiresOn }) => (dogId ?? dog.id) === dog.id && (!expiresOn || expiresOn >= (from ?? '')),
      )
      .map(({ issuedOn, type, dogId, expiresOn }) => ({
        cells: [
          format.date(issuedOn),
          type,
          dogId ? dog.name : nameOf(dog.ownerUserId),
          expiresOn ? format.date(expiresOn) : t('qualifications.noExpiry'),
        ],
      })),
  };
}

async function vaccinationTable({ store, dog, format }: Sources, to: string) {
  const { t } = i18next;
  const given = await store.find('vaccination', { dogId: dog.id, givenOn: { lte: to } });
  return {
    title: t('vaccinations.title'),
    headings: [t('vaccinations.givenOn'), t('vaccinations.vaccine'), t('vaccinations.dueOn')],
    rows: currentVaccinations(given).map(({ givenOn, vaccine, dueOn }) => ({
      cells: [format.date(givenOn), vaccine, format.date(dueOn)],
    })),
  };
}

async function missionTable({ store, dog, format }: Sources, period: { gte: number; lte: number }) {
  const { t } = i18next;
  return {
    title: t('nav.missions'),
    headings: [t('training.date'), t('training.type'), t('logbook.details')],
    // A mission's title can name the missing person, and a logbook leaves the team.
    rows: sortBy(await missionsOfDog(store, dog.id), ['createdAt'])
      .filter(({ createdAt }) => createdAt >= period.gte && createdAt <= period.lte)
      .map(({ createdAt, searchType, exercise }) => ({
        cells: [
          format.date(createdAt),
          t(`searchTypes.${searchType}`),
          t(exercise ? 'logbook.exercise' : 'logbook.callOut'),
        ],
      })),
  };
}

async function trainingTable(
  { store, format, nameOf }: Sources,
  trainings: TrainingRecord[],
  parts: Selection['parts'],
) {
  const { t } = i18next;
  const feedback = groupBy(
    await store.list('feedback', {
      where: { trainingRecordId: { in: parts.includes('feedback') ? trainings.map(({ id }) => id) : [] } },
      orderBy: 'createdAt',
    }),
    ({ trainingRecordId }) => trainingRecordId,
  );
  const notesOn = (training: TrainingRecord) => [
    joinParts(...describeConditions(training, format).map(({ label, value }) => `${label}: ${value}`)),
    training.notes,
    training.nextFocus && `${t('training.nextFocus')}: ${training.nextFocus}`,
  ];
  return {
    title: t('nav.training'),
    headings: (['date', 'type', 'difficulty', 'result', 'score'] as const).map((name) =>
      t(`training.${name}`),
    ),
    rows: trainings.map((training) => ({
      cells: [
        format.date(training.date),
        t(`searchTypes.${training.type}`),
        t('training.difficultyOf', { level: training.difficulty }),
        t(`training.results.${training.result}`),
        training.score === null
          ? ''
          : `${t('training.points', { count: training.score })} (${nameOf(training.assessorId)})`,
      ],
      remarks: compact([
        ...(parts.includes('notes') ? notesOn(training) : []),
        ...(feedback[training.id] ?? []).map(({ trainerId, text }) =>
          t('logbook.feedbackBy', { name: nameOf(trainerId), text }),
        ),
      ]),
    })),
  };
}
