import { reachedMilestoneSchema, type Enrollment, type ReachedMilestone } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf, joinParts } from '../../lib/format';
import { feelSuccess } from '../../lib/haptics';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { size } from '../../theme';
import { DayField, FormSheet, useSchemaForm } from '../forms';
import { useShareDog } from '../team/use-share-dog';
import {
  Avatar,
  Button,
  confirm,
  goBack,
  Loaded,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  showToast,
  Text,
} from '../ui';
import { ProgressLine } from './progress-rows';
import { useProgress, type DogProgress } from './queries';
import { StepBadge } from './step-badge';

export function ProgressDetail({ enrollment: { id, programId } }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const shareDog = useShareDog();
  const { data, error, refetch } = useProgress({ id });
  const parent = `/programs/${programId}`;

  async function askAndWithdraw({ dog }: DogProgress) {
    const question = {
      title: t('programs.withdrawTitle', { dog: dog.name }),
      text: t('programs.withdrawText'),
      confirmLabel: t('common.remove'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.remove('enrollment', id);
    goBack(parent);
  }

  return (
    <Screen title={data?.[0]?.program.name ?? t('recordTypes.program')} parent={parent}>
      <Loaded query={{ data: data && (data[0] ?? null), error, refetch }}>
        {(progress) => {
          const { dog } = progress;
          const { orgId } = progress.program;
          return (
            <>
              <RowGroup>
                <Row
                  title={dog.name}
                  leading={<Avatar name={dog.name} photoUrl={dog.photoUrl} diameter={size.thumbnail} />}
                >
                  <ProgressLine progress={progress} />
                </Row>
              </RowGroup>
              {orgId && orgId !== dog.orgId && (
                <Notice
                  text={t('programs.notShared', { dog: dog.name })}
                  action={{
                    label: t('team.shareDog', { dog: dog.name }),
                    onPress: () => shareDog(dog, orgId),
                  }}
                />
              )}
              <Steps progress={progress} />
              <Button kind="danger" label={t('programs.withdraw')} onPress={() => askAndWithdraw(progress)} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Steps({ progress: { id: enrollmentId, program, dog, steps } }: { progress: DogProgress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { store, userId } = useSession();
  const isTrainer = useHasRole(program.orgId, 'trainer');
  const mayMark = !program.orgId || (isTrainer && dog.orgId === program.orgId);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = steps.find(({ id }) => id === openId);

  async function mark(milestoneId: string) {
    const { id } = await store.save('reachedMilestone', {
      enrollmentId,
      milestoneId,
      date: dayOf(store.now()),
      trainerId: userId,
    });
    feelSuccess();
    showToast(t('programs.marked'), () => store.remove('reachedMilestone', id));
  }

  return (
    <Section title={t('programs.milestones')}>
      <Text variant="compact" tone="muted">
        {t(mayMark ? 'programs.tapToMark' : 'programs.trainersMark')}
      </Text>
      <RowGroup>
        {steps.map(({ id, title, reached }, index) => (
          <Row
            key={id}
            title={title}
            subtitle={
              reached &&
              joinParts(
                t('programs.reachedOn', { date: format.date(reached.date) }),
                program.orgId && nameOf(reached.trainerId),
              )
            }
            leading={<StepBadge index={index} reached={!!reached} />}
            {...(mayMark &&
              (reached ? { onPress: () => setOpenId(id) } : { role: 'checkbox', onPress: () => mark(id) }))}
          />
        ))}
      </RowGroup>
      {open?.reached && (
        <ReachedSheet title={open.title} reached={open.reached} onClose={() => setOpenId(null)} />
      )}
    </Section>
  );
}

const dateSchema = reachedMilestoneSchema
  .pick({ date: true })
  .refine(({ date }) => date <= dayOf(new Date()), { path: ['date'], error: 'date_in_future' });

function ReachedSheet({ reached, ...sheet }: { title: string; reached: ReachedMilestone; onClose(): void }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const form = useSchemaForm(dateSchema, { date: reached.date });
  const unmark = () => store.remove('reachedMilestone', reached.id).then(sheet.onClose);
  return (
    <FormSheet
      {...sheet}
      form={form}
      onSubmit={({ date }) =>
        date !== reached.date && store.update('reachedMilestone', reached.id, { date, trainerId: userId })
      }
      extra={<Button kind="danger" label={t('programs.unmark')} onPress={unmark} />}
    >
      <DayField form={form} name="date" label={t('programs.dateReached')} />
    </FormSheet>
  );
}
