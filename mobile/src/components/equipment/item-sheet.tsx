import { EQUIPMENT_KINDS, EQUIPMENT_STATUSES, equipmentSchema, type Equipment } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { ChoiceField, editedValues, FormSheet, TextField, useSchemaForm } from '../forms';
import { Button, confirm, goBack } from '../ui';
import { KIND_ICONS } from './item-looks';

const formSchema = equipmentSchema.pick({ name: true, kind: true, status: true, notes: true });

type Props = { orgId: string; item?: Equipment; onSaved?(): void; onClose(): void };

export function ItemSheet({ orgId, item, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(formSchema, item ?? { name: '', kind: 'vehicle', status: 'ok', notes: '' });

  async function remove({ id, name }: Equipment) {
    const agreed = await confirm({
      title: t('equipment.deleteTitle', { name }),
      text: t('equipment.deleteText'),
      confirmLabel: t('common.delete'),
      destructive: true,
      alternative: {
        label: t('equipment.retireInstead'),
        onPress: () => store.update('equipment', id, { status: 'retired' }).then(onClose),
      },
    });
    if (!agreed) return;
    await store.remove('equipment', id);
    goBack('/equipment');
  }

  return (
    <FormSheet
      title={t(item ? 'equipment.edit' : 'equipment.add')}
      form={form}
      onSubmit={(values) =>
        (item
          ? store.update('equipment', item.id, editedValues(form, values))
          : store.save('equipment', { ...values, orgId })
        ).then(onSaved)
      }
      onClose={onClose}
      extra={
        item && (
          <Button kind="danger" icon={Trash} label={t('equipment.delete')} onPress={() => remove(item)} />
        )
      }
    >
      <TextField form={form} name="name" label={t('common.name')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('equipment.kind')}
        options={EQUIPMENT_KINDS.map((value) => ({
          value,
          label: t(`equipment.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      <ChoiceField
        form={form}
        name="status"
        label={t('equipment.status')}
        options={EQUIPMENT_STATUSES.map((value) => ({ value, label: t(`equipment.standings.${value}`) }))}
      />
      <TextField
        form={form}
        name="notes"
        label={t('common.notes')}
        placeholder={t('equipment.notesExample')}
        multiline
      />
    </FormSheet>
  );
}
