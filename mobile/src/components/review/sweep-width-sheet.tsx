import { missionSweepSchema } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { FormSheet, NumberField, useSchemaForm } from '../forms';
import { Text } from '../ui';

const formSchema = missionSweepSchema.pick({ sweepWidthM: true });

type Props = { missionId: string; sweepWidthM: number; onClose(): void };

export function SweepWidthSheet({ missionId, sweepWidthM, onClose }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(formSchema, { sweepWidthM });
  return (
    <FormSheet
      title={t('review.sweepWidth')}
      form={form}
      onSubmit={(values) => store.save('missionSweep', { ...values, missionId })}
      onClose={onClose}
    >
      <Text variant="compact">{t('review.sweepWidthText')}</Text>
      <NumberField
        form={form}
        name="sweepWidthM"
        label={t('review.width')}
        unit="m"
        hint={t('review.sweepWidthHint')}
      />
    </FormSheet>
  );
}
