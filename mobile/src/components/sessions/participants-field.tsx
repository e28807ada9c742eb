import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useMembers } from '../../lib/team/use-people';
import { useField, type FieldProps } from '../forms';
import { Card, Labelled, MultiChoices, ToggleRow } from '../ui';

export function ParticipantsField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  orgId,
}: FieldProps<Values, Output> & { orgId: string }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { value, onChange } = useField(form, name);
  const chosenIds: string[] = value;
  const { data: members = [] } = useMembers(orgId);
  const [choosing, setChoosing] = useState(chosenIds.length > 0);

  function askEveryone(everyone: boolean) {
    setChoosing(!everyone);
    onChange(everyone ? [] : [userId]);
  }

  return (
    <Labelled
      label={label}
      hint={choosing ? t('sessions.chosenHint', { count: chosenIds.length }) : undefined}
    >
      <Card flush>
        <ToggleRow title={t('sessions.wholeTeam')} value={!choosing} onChange={askEveryone} />
      </Card>
      {choosing && (
        <MultiChoices
          label={label}
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={chosenIds}
          onChange={onChange}
        />
      )}
    </Labelled>
  );
}
