import { qualificationSchema, SEARCH_TYPES, type DraftOf } from '@bringsel/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useToday } from '../../lib/use-today';
import { ChoiceField, DayField, FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Button } from '../ui';
import { nextTermEnd } from './next-term';

const formSchema = qualificationSchema.pick({
  type: true,
  searchType: true,
  issuedOn: true,
  expiresOn: true,
});

type Draft = DraftOf<'qualification'>;

export function QualificationSheet({
  draft,
  onSwitch,
}: {
  draft: Draft;
  onSwitch(next: Draft | null): void;
}) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useSchemaForm(formSchema, draft);
  const { id, dogId, issuedOn, expiresOn } = draft;
  const close = () => onSwitch(null);
  const renew = () =>
    onSwitch({
      ...draft,
      id: undefined,
      issuedOn: today,
      expiresOn: expiresOn && nextTermEnd(issuedOn, expiresOn, today),
    });

  return (
    <FormSheet
      title={t(id ? 'recordTypes.qualification' : 'qualifications.add')}
      form={form}
      onSubmit={(values) => store.save('qualification', { ...draft, ...values })}
      onClose={close}
      extra={
        !!id && (
          <RemoveButton
            type="qualification"
            id={id}
            message={t('qualifications.deleted')}
            onRemoved={close}
          />
        )
      }
    >
      {!!id && <Button kind="plain" icon={RotateCw} label={t('qualifications.renew')} onPress={renew} />}
      <TextField
        form={form}
        name="type"
        label={t('common.name')}
        placeholder={t(dogId ? 'qualifications.example' : 'qualifications.handlerExample')}
      />
      {!!dogId && (
        <ChoiceField
          form={form}
          name="searchType"
          label={t('qualifications.searchType')}
          hint={t('qualifications.searchTypeHint')}
          options={SEARCH_TYPES.map((value) => ({ value, label: t(`searchTypes.${value}`) }))}
          optional
        />
      )}
      <DayField form={form} name="issuedOn" label={t('qualifications.issuedOn')} />
      <DayField form={form} name="expiresOn" label={t('qualifications.expiresOn')} optional />
    </FormSheet>
  );
}
