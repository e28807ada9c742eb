import { trackerSchema, type Tracker } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useMyDogs } from '../dogs/use-dogs';
import { ChoiceField, FormSheet, TextField, useSchemaForm } from '../forms';

const formSchema = trackerSchema.pick({ name: true, dogId: true });

export type TrackerDraft = Pick<Tracker, 'kind' | 'name'> & Partial<Tracker>;

type Props = { tracker: TrackerDraft; onClose(): void; onSaved?(tracker: Tracker): unknown };

export function TrackerSheet({ tracker, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const { data: dogs = [] } = useMyDogs();
  const form = useSchemaForm(formSchema, { dogId: null, ...tracker });
  const options = dogs
    .filter(({ id, retired }) => !retired || id === tracker.dogId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSheet
      title={t(tracker.id ? 'trackers.edit' : `trackers.kinds.${tracker.kind}`)}
      submitLabel={t(tracker.id ? 'common.save' : 'trackers.pair')}
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        const saved = await store.save('tracker', { ...tracker, ...values, ownerId: userId });
        await onSaved?.(saved);
      }}
    >
      <TextField form={form} name="name" label={t('common.name')} placeholder={t('trackers.nameExample')} />
      {options.length > 0 && (
        <ChoiceField
          form={form}
          name="dogId"
          label={t('trackers.wornBy')}
          hint={t('trackers.wornByHint')}
          options={[...options, { value: null, label: t('common.noDog') }]}
        />
      )}
    </FormSheet>
  );
}
