import { trackSchema, type Track } from '@bringsel/core';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { ChoiceField, editedValues, FormSheet, TextField, useSchemaForm } from '../forms';
import { useTrackOptions } from './use-track-options';

const schema = trackSchema.pick({ name: true, role: true, dogId: true });

export function EditTrackSheet({ track, onClose }: { track: Track; onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { roles, dogs } = useTrackOptions(track.dogId);
  const form = useSchemaForm(schema, pick(track, ['name', 'role', 'dogId']));
  return (
    <FormSheet
      title={t('tracks.edit')}
      form={form}
      onClose={onClose}
      onSubmit={(values) => store.update('track', track.id, editedValues(form, values))}
    >
      <TextField form={form} name="name" label={t('common.name')} />
      {!track.blind && <ChoiceField form={form} name="role" label={t('tracks.role')} options={roles} />}
      {dogs.length > 1 && <ChoiceField form={form} name="dogId" label={t('common.dog')} options={dogs} />}
    </FormSheet>
  );
}
