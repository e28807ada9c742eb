import { GOAL_STATUSES, goalSchema, type Dog, type DraftOf } from '@bringsel/core';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useToday } from '../../lib/use-today';
import { ChoiceField, DayField, FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Row, Tag } from '../ui';
import { EntriesScreen } from './entries-screen';
import { useGoals } from './queries';

const TONES = { open: 'accent', met: 'good', dropped: 'muted' } as const;
const formSchema = goalSchema.pick({ text: true, targetDate: true, status: true });

export function GoalsScreen({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isMine = dog.ownerUserId === useSession().userId;
  const [draft, setDraft] = useState<DraftOf<'goal'> | null>(null);
  return (
    <EntriesScreen
      part="goals"
      icon={Target}
      dog={dog}
      query={useGoals(dog.id)}
      headingOf={({ status }) => t(`goals.statuses.${status}`)}
      renderRow={(goal) => (
        <Row
          icon={Target}
          tone={TONES[goal.status]}
          title={goal.text}
          subtitle={goal.targetDate && t('goals.by', { date: format.date(goal.targetDate) })}
          tag={
            goal.status === 'open' &&
            (goal.targetDate ?? today) < today && <Tag tone="caution" label={t('reminders.overdue')} />
          }
          onPress={isMine ? () => setDraft(goal) : undefined}
        />
      )}
      onAdd={isMine ? () => setDraft({ dogId: dog.id, text: '' }) : undefined}
    >
      {draft && <GoalSheet draft={draft} onClose={() => setDraft(null)} />}
    </EntriesScreen>
  );
}

function GoalSheet({ draft, onClose }: { draft: DraftOf<'goal'>; onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(formSchema, draft);
  return (
    <FormSheet
      title={t(draft.id ? 'goals.edit' : 'goals.add')}
      form={form}
      onSubmit={(values) => store.save('goal', { ...draft, ...values })}
      onClose={onClose}
      extra={
        !!draft.id && (
          <RemoveButton type="goal" id={draft.id} message={t('goals.deleted')} onRemoved={onClose} />
        )
      }
    >
      <TextField form={form} name="text" label={t('recordTypes.goal')} placeholder={t('goals.example')} />
      <DayField form={form} name="targetDate" label={t('goals.targetDate')} optional />
      {!!draft.id && (
        <ChoiceField
          form={form}
          name="status"
          label={t('goals.status')}
          options={GOAL_STATUSES.map((value) => ({ value, label: t(`goals.statuses.${value}`) }))}
        />
      )}
    </FormSheet>
  );
}
