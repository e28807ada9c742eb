import { progressIn, type Enrollment, type Where } from '@bringsel/core';
import { groupBy, keyBy } from 'es-toolkit';
import { useLocalQuery } from '../../lib/db/hooks';
import type { LocalReader } from '../../lib/db/reader';
import { useActiveOrganization } from '../../lib/session/hooks';

const TOPICS = ['program', 'enrollment', 'reachedMilestone', 'dog'];

async function listProgress(records: LocalReader, where: Where<Enrollment>) {
  const enrollments = await records.find('enrollment', where);
  const among = (field: 'id' | 'programId' | 'dogId') => ({
    in: enrollments.map((enrollment) => enrollment[field]),
  });
  const programs = keyBy(await records.find('program', { id: among('programId') }), ({ id }) => id);
  const dogs = keyBy(await records.find('dog', { id: among('dogId') }), ({ id }) => id);
  const marks = groupBy(
    await records.find('reachedMilestone', { enrollmentId: among('id') }),
    ({ enrollmentId }) => enrollmentId,
  );
  return enrollments
    .flatMap(({ id, programId, dogId }) => {
      const [program, dog] = [programs[programId], dogs[dogId]];
      return program && dog ? { id, program, dog, ...progressIn(program, marks[id] ?? []) } : [];
    })
    .sort(
      (one, other) =>
        one.dog.name.localeCompare(other.dog.name) || one.program.name.localeCompare(other.program.name),
    );
}

/** One dog's way through one program. `id` is the enrolment's. */
export type DogProgress = Awaited<ReturnType<typeof listProgress>>[number];

export const useProgress = (where: Where<Enrollment>) =>
  useLocalQuery({ topics: TOPICS, key: ['progress', where], read: (store) => listProgress(store, where) });

/** The active organization, if its training module is on. */
export function useTrainingTeam() {
  const organization = useActiveOrganization();
  return organization?.modules.includes('training') ? organization : null;
}

/** The team's programs and then the personal ones, each with the enrolled dogs that the user can see. */
export const usePrograms = (orgId: string | null) =>
  useLocalQuery({
    topics: TOPICS,
    key: ['programs', orgId],
    async read(store) {
      const heldBy = (holder: string | null) =>
        store.list('program', { where: { orgId: holder }, orderBy: 'name' });
      const programs = [...(orgId ? await heldBy(orgId) : []), ...(await heldBy(null))];
      const enrolled = groupBy(await listProgress(store, {}), ({ program }) => program.id);
      return programs.map((program) => ({ ...program, enrolled: enrolled[program.id] ?? [] }));
    },
  });
