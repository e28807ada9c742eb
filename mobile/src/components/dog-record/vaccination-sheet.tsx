import { vaccinationSchema, type DraftOf } from '@bringsel/core';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useToday } from '../../lib/use-today';
import { DayField, FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Button } from '../ui';
import { nextTermEnd } from './next-term';

const formSchema = vaccinationSchema.pick({ vaccine: true, givenOn: true, dueOn: true });

type Draft = DraftOf<'vaccination'>;

export function VaccinationSheet({ draft, onSwitch }: { draft: Draft; onSwitch(next: Draft | null): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useSchemaForm(formSchema, draft);
  const close = () => onSwitch(null);
  const addBooster = () =>
    onSwitch({
      ...draft,
      id: undefined,
      givenOn: today,
      dueOn: nextTermEnd(draft.givenOn, draft.dueOn, today),
    });

  return (
    <FormSheet
      title={t(draft.id ? 'recordTypes.vaccination' : 'vaccinations.add')}
      form={form}
      onSubmit={(values) => store.save('vaccination', { ...draft, ...values })}
      onClose={close}
      extra={
        !!draft.id && (
          <RemoveButton
            type="vaccination"
            id={draft.id}
            message={t('vaccinations.deleted')}
            onRemoved={close}
          />
        )
      }
    >
      {!!draft.id && (
        <Button kind="plain" icon={Syringe} label={t('vaccinations.booster')} onPress={addBooster} />
      )}
      <TextField
        form={form}
        name="vaccine"
        label={t('vaccinations.vaccine')}
        placeholder={t('vaccinations.example')}
      />
      <DayField form={form} name="givenOn" label={t('vaccinations.givenOn')} />
      <DayField form={form} name="dueOn" label={t('vaccinations.dueOn')} />
    </FormSheet>
  );
}
