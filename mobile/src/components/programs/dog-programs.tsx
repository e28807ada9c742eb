import type { Dog } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { Loaded, Section } from '../ui';
import { EnrolSheet } from './enrol-sheet';
import { ProgressRows } from './progress-rows';
import { useProgress } from './queries';

/** A section for the dog's owner and its trainers. Others see nothing. */
export function DogPrograms({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const isMine = useSession().userId === dog.ownerUserId;
  const isTrainer = useHasRole(dog.orgId, 'trainer', 'training');
  const progress = useProgress({ dogId: dog.id });
  const { data: programs = [] } = useRecords('program', {
    where: isMine ? {} : { orgId: dog.orgId },
    orderBy: 'name',
  });
  const [enrolling, setEnrolling] = useState(false);
  if (!isMine && !isTrainer) return null;

  const open = programs.filter(({ id }) => !progress.data?.some(({ program }) => program.id === id));
  return (
    <Section
      title={t('nav.programs')}
      action={!dog.retired && { label: t('programs.enrol'), onPress: () => setEnrolling(true) }}
    >
      <Loaded query={progress}>
        {(all) => (
          <ProgressRows all={all} namedBy="program" whenEmpty={t('programs.dogInNone', { dog: dog.name })} />
        )}
      </Loaded>
      {enrolling && (
        <EnrolSheet
          choose="program"
          pairs={open.map((program) => ({ dog, program }))}
          onClose={() => setEnrolling(false)}
        />
      )}
    </Section>
  );
}
