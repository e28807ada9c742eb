import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { TrainingViewScreen } from '../shell/training-views';
import { SyncTag } from '../sync/sync-tag';
import { IconButton, Inline, List, Row, Tag } from '../ui';
import { usePrograms, useTrainingTeam, type DogProgress } from './queries';

export function ProgramList() {
  const { t } = useTranslation();
  const team = useTrainingTeam();
  const programs = usePrograms(team?.id ?? null);
  const add = () => router.push('/programs/new');
  return (
    <TrainingViewScreen
      view="programs"
      actions={<IconButton kind="main" icon={Plus} label={t('programs.add')} onPress={add} />}
    >
      <List
        query={programs}
        headingOf={team ? ({ orgId }) => (orgId ? team.name : t('programs.personal')) : undefined}
        renderRow={(program) => <ProgramRow program={program} enrolled={program.enrolled} />}
        empty={{
          icon: ListChecks,
          title: t('programs.empty'),
          text: t('programs.emptyHint'),
          action: { label: t('programs.addFirst'), onPress: add },
        }}
      />
    </TrainingViewScreen>
  );
}

function ProgramRow({ program, enrolled }: { program: Stored<'program'>; enrolled: DogProgress[] }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const mine = enrolled.filter(({ dog }) => dog.ownerUserId === userId);
  return (
    <Row
      icon={ListChecks}
      title={program.name}
      subtitle={joinParts(
        t('programs.milestoneCount', { count: program.milestones.length }),
        enrolled.length > mine.length && t('members.dogCount', { count: enrolled.length }),
      )}
      onPress={() => router.push(`/programs/${program.id}`)}
    >
      <Inline wrap gap="xs">
        {mine.map(({ id, dog, reachedCount, steps, next }) => (
          <Tag
            key={id}
            tone={next ? 'accent' : 'good'}
            label={joinParts(t('programs.reachedOf', { reachedCount, total: steps.length }), dog.name)}
          />
        ))}
        <SyncTag state={program.syncState} quiet />
      </Inline>
    </Row>
  );
}
