import type { Program } from '@bringsel/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayWrite, useRecords } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { useHasRole, useOrganizations, useSession } from '../../lib/session/hooks';
import { SyncTag } from '../sync/sync-tag';
import {
  Button,
  Card,
  Column,
  confirm,
  goBack,
  IconButton,
  Inline,
  Loaded,
  Screen,
  Section,
  Tag,
  Text,
} from '../ui';
import { EnrolSheet } from './enrol-sheet';
import { ProgressRows } from './progress-rows';
import { useProgress } from './queries';
import { StepBadge } from './step-badge';

export function ProgramDetail({ program }: { program: Stored<'program'> }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, name, notes, milestones } = program;
  const mayEdit = useMayWrite('program', program);
  const team = useOrganizations().find((organization) => organization.id === program.orgId);

  async function askAndDelete() {
    const question = {
      title: t('programs.deleteTitle', { name }),
      text: t('programs.deleteText'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.remove('program', id);
    goBack('/programs');
  }

  return (
    <Screen
      title={t('recordTypes.program')}
      parent="/programs"
      actions={
        mayEdit && (
          <IconButton
            icon={Pencil}
            label={t('programs.edit')}
            onPress={() => router.push(`/programs/${id}/edit`)}
          />
        )
      }
    >
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Inline wrap>
          <Tag tone="accent" label={team?.name ?? t('programs.personal')} />
          <SyncTag state={program.syncState} quiet />
        </Inline>
        {!!notes && (
          <Text variant="compact" tone="muted" selectable>
            {notes}
          </Text>
        )}
      </Column>
      <EnrolledDogs program={program} />
      <Section title={t('programs.milestones')}>
        <Card>
          {milestones.map((milestone, index) => (
            <Inline key={milestone.id} gap="md">
              <StepBadge index={index} />
              <Text grow>{milestone.title}</Text>
            </Inline>
          ))}
        </Card>
      </Section>
      {mayEdit && <Button kind="danger" icon={Trash} label={t('programs.delete')} onPress={askAndDelete} />}
    </Screen>
  );
}

function EnrolledDogs({ program }: { program: Program }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isTrainer = useHasRole(program.orgId, 'trainer');
  const progress = useProgress({ programId: program.id });
  const { data: dogs = [] } = useRecords('dog', { where: { retired: false }, orderBy: 'name' });
  const [enrolling, setEnrolling] = useState(false);
  const candidates = dogs
    .filter(({ ownerUserId, orgId }) => ownerUserId === userId || (isTrainer && orgId === program.orgId))
    .filter(({ id }) => !progress.data?.some(({ dog }) => dog.id === id));

  return (
    <Section
      title={t(isTrainer ? 'nav.dogs' : 'programs.yourDogs')}
      action={{ label: t('programs.enrolDog'), onPress: () => setEnrolling(true) }}
    >
      <Loaded query={progress}>
        {(all) => <ProgressRows all={all} namedBy="dog" whenEmpty={t('programs.nobodyEnrolled')} />}
      </Loaded>
      {enrolling && (
        <EnrolSheet
          choose="dog"
          pairs={candidates.map((dog) => ({ dog, program }))}
          onClose={() => setEnrolling(false)}
        />
      )}
    </Section>
  );
}
