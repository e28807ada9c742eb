import { feedbackSchema, type DraftOf, type TrainingRecord } from '@bringsel/core';
import { useFocusEffect } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFault } from '../../lib/crash-reports';
import { useRecord, useRecords } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { SyncTag } from '../sync/sync-tag';
import { useRemove } from '../sync/use-remove';
import { Avatar, Button, Card, Column, IconButton, Inline, Loaded, Section, Text } from '../ui';
import { useUnreadFeedback } from './use-unread-feedback';

/** Shows nothing unless there is feedback, or the user is a trainer of the dog. */
export function FeedbackSection({
  training: { id: trainingRecordId, dogId, handlerId },
}: {
  training: TrainingRecord;
}) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const orgId = useRecord('dog', dogId).data?.orgId;
  const isTrainer = useHasRole(orgId, 'trainer', 'training');
  const given = useRecords('feedback', { where: { trainingRecordId }, orderBy: 'createdAt' });
  const [draft, setDraft] = useState<DraftOf<'feedback'> | null>(null);
  useMarkAsRead(trainingRecordId);
  if (!isTrainer && !given.data?.length) return null;

  const write = () =>
    setDraft({
      orgId: orgId!,
      trainingRecordId,
      handlerId,
      trainerId: userId,
      text: '',
      createdAt: store.now(),
    });
  return (
    <Section title={t('recordTypes.feedback')}>
      <Loaded query={given}>
        {(all) =>
          all.map((feedback) => (
            <FeedbackCard
              key={feedback.id}
              feedback={feedback}
              onEdit={isTrainer && feedback.trainerId === userId ? () => setDraft(feedback) : undefined}
            />
          ))
        }
      </Loaded>
      {isTrainer && <Button kind="plain" label={t('feedback.write')} onPress={write} />}
      {draft && <FeedbackSheet draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}

function useMarkAsRead(trainingRecordId: string) {
  const { store, userId } = useSession();
  const unread = useUnreadFeedback();
  useFocusEffect(
    useCallback(() => {
      for (const { id } of unread?.filter((feedback) => feedback.trainingRecordId === trainingRecordId) ??
        []) {
        store.save('feedbackReceipt', { feedbackId: id, userId }).catch(reportFault);
      }
    }, [store, userId, unread, trainingRecordId]),
  );
}

function FeedbackCard({ feedback, onEdit }: { feedback: Stored<'feedback'>; onEdit?(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useNameOf()(feedback.trainerId);
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={name} />
        <Column gap="hair" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="note" tone="muted">
            {format.dayAndTime(feedback.createdAt)}
          </Text>
        </Column>
        <SyncTag state={feedback.syncState} quiet />
        {onEdit && <IconButton icon={Pencil} label={t('feedback.edit')} onPress={onEdit} />}
      </Inline>
      <Text selectable>{feedback.text}</Text>
    </Card>
  );
}

function FeedbackSheet({ draft, onClose }: { draft: DraftOf<'feedback'>; onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const remove = useRemove();
  const form = useSchemaForm(feedbackSchema.pick({ text: true }), { text: draft.text });
  const { id } = draft;
  return (
    <FormSheet
      title={t(id ? 'feedback.edit' : 'feedback.write')}
      form={form}
      onSubmit={({ text }) => store.save('feedback', { ...draft, text })}
      onClose={onClose}
      extra={
        id && (
          <Button
            kind="danger"
            label={t('common.delete')}
            onPress={() => remove('feedback', id, t('feedback.deleted')).then(onClose)}
          />
        )
      }
    >
      <TextField form={form} name="text" label={t('feedback.text')} hint={t('feedback.readers')} multiline />
    </FormSheet>
  );
}
