import { trainingRecordSchema, type TrainingRecord } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { FormSheet, NumberField, useSchemaForm } from '../forms';

const formSchema = trainingRecordSchema.pick({ score: true });

export function ScoreSheet({ training, onClose }: { training: TrainingRecord; onClose(): void }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const form = useSchemaForm(formSchema, { score: training.score });
  return (
    <FormSheet
      title={t('training.giveScore')}
      form={form}
      onSubmit={({ score }) =>
        store.update('trainingRecord', training.id, { score, assessorId: score === null ? null : userId })
      }
      onClose={onClose}
    >
      <NumberField form={form} name="score" label={t('training.score')} hint={t('training.scoreHint')} />
    </FormSheet>
  );
}
