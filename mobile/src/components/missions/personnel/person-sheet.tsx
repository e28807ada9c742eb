import { checkInSchema, type CheckIn, type Mission } from '@bringsel/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../lib/missions/deployment';
import { useSession } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { editedValues, FormSheet, InstantField, useSchemaForm } from '../../forms';
import { RemoveButton } from '../../sync/remove-button';
import { Button, Row, RowGroup, Sheet } from '../../ui';
import { useCommands } from '../use-commands';
import { CallButton } from './call-button';
import { describeStays } from './describe-person';

type Props = { name: string; mission: Mission; onClose(): void };

/** `onToggle` checks the person in or out. Without it, nothing can be changed. */
export function PersonSheet({
  person,
  onToggle,
  ...props
}: Props & { person: Person; onToggle?(): Promise<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<CheckIn>();
  if (editing) return <StaySheet stay={editing} {...props} />;
  return (
    <Sheet title={props.name} onClose={props.onClose}>
      {person.stays.length > 0 && (
        <RowGroup>
          {person.stays.map((stay) => (
            <Row
              key={stay.id}
              icon={Clock}
              title={describeStays([stay], format)}
              subtitle={format.day(stay.inAt)}
              onPress={onToggle && (() => setEditing(stay))}
            />
          ))}
        </RowGroup>
      )}
      <CallButton userId={person.userId} />
      {onToggle && (
        <Button
          label={t(person.presence === 'present' ? 'personnel.checkOut' : 'personnel.checkIn')}
          onPress={() => onToggle().then(props.onClose)}
        />
      )}
    </Sheet>
  );
}

const timesSchema = checkInSchema.pick({ inAt: true, outAt: true });

function StaySheet({ stay, name, mission, onClose }: Props & { stay: CheckIn }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const commands = useCommands(mission);
  const form = useSchemaForm(
    timesSchema.refine(({ inAt, outAt }) => (outAt ?? inAt) <= store.now(), {
      path: [stay.outAt === null ? 'inAt' : 'outAt'],
      error: 'date_in_future',
    }),
    stay,
  );
  return (
    <FormSheet
      title={name}
      form={form}
      onClose={onClose}
      onSubmit={(times) => store.update('checkIn', stay.id, editedValues(form, times))}
      extra={
        commands && (
          <RemoveButton
            type="checkIn"
            id={stay.id}
            label={t('personnel.remove')}
            message={t('personnel.removed')}
            onRemoved={onClose}
          />
        )
      }
    >
      <InstantField form={form} name="inAt" label={t('personnel.inAt')} />
      {stay.outAt !== null && <InstantField form={form} name="outAt" label={t('personnel.outAt')} />}
    </FormSheet>
  );
}
