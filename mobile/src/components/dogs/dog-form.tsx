import { dogSchema, type Dog } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { DayField, FormScreen, PhotoField, TextField, ToggleField, useSchemaForm } from '../forms';
import { goBack } from '../ui';

const formSchema = dogSchema
  .pick({ name: true, breed: true, birthDate: true, photoUrl: true, notes: true, retired: true })
  .refine(({ birthDate }) => !birthDate || birthDate <= dayOf(new Date()), {
    path: ['birthDate'],
    error: 'date_in_future',
  });

export function DogForm({ dog }: { dog?: Dog }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const form = useSchemaForm(formSchema, dog ?? { name: '' });
  const parent = dog ? `/dogs/${dog.id}` : '/dogs';

  return (
    <FormScreen
      title={t(dog ? 'dogs.edit' : 'dogs.add')}
      parent={parent}
      form={form}
      onSubmit={async (values) => {
        await store.save('dog', { ...values, id: dog?.id, ownerUserId: userId });
        goBack(parent);
      }}
    >
      <TextField form={form} name="name" label={t('common.name')} autoCapitalize="words" autoFocus={!dog} />
      <TextField form={form} name="breed" label={t('dogs.breed')} autoCapitalize="words" />
      <DayField form={form} name="birthDate" label={t('dogs.birthDate')} optional />
      <PhotoField form={form} name="photoUrl" label={t('common.photo')} />
      <TextField
        form={form}
        name="notes"
        label={t('common.notes')}
        placeholder={t('dogs.notesExample')}
        multiline
      />
      {dog && (
        <ToggleField form={form} name="retired" label={t('dogs.retired')} hint={t('dogs.retiredHint')} />
      )}
    </FormScreen>
  );
}
