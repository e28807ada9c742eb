import { organizationSchema, type Module, type Organization } from '@bringsel/core';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { FormSheet, TextField, useSchemaForm } from '../forms';
import { Button, confirm, Notice, Row, RowGroup, Screen, Sheet, showToast, TextBox } from '../ui';
import { ModuleToggles } from './module-toggles';
import { TimeZoneRow } from './time-zone-row';

export function OrganizationSettings({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const { id, name, timeZone, modules } = organization;
  const sheetProps = { organization, onClose: () => setSheet(null) };

  async function toggle(module: Module) {
    // Nothing is deleted, but a slip of the thumb would take a running search off everyone's phone.
    const endsAlerts = module === 'operations' && modules.includes(module);
    const question = {
      title: t('team.operationsOffTitle'),
      text: t('team.operationsOffText'),
      confirmLabel: t('team.switchOff'),
    };
    if (endsAlerts && !(await confirm(question))) return;
    await store.update('organization', id, { modules: xor(modules, [module]) });
  }

  return (
    <Screen title={t('team.settings')} parent="/team">
      <RowGroup>
        <Row icon={Pencil} title={t('common.name')} subtitle={name} onPress={() => setSheet('rename')} />
        <TimeZoneRow
          timeZone={timeZone}
          onChange={(chosen) => store.update('organization', id, { timeZone: chosen })}
        />
      </RowGroup>
      <ModuleToggles modules={modules} onToggle={toggle} />
      <Button kind="danger" icon={Trash} label={t('team.delete')} onPress={() => setSheet('delete')} />
      {sheet === 'rename' && <RenameSheet {...sheetProps} />}
      {sheet === 'delete' && <DeleteSheet {...sheetProps} />}
    </Screen>
  );
}

type SheetProps = { organization: Organization; onClose(): void };

function RenameSheet({ organization: { id, name }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(organizationSchema.pick({ name: true }), { name });
  return (
    <FormSheet
      title={t('team.rename')}
      form={form}
      onSubmit={(values) => store.update('organization', id, values)}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
    </FormSheet>
  );
}

const lettersOf = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function DeleteSheet({ organization: { id, name }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const [typed, setTyped] = useState('');

  async function deleteForGood() {
    await api.delete(`/api/organizations/${id}`);
    onClose();
    router.dismissTo('/');
    showToast(t('team.deleted', { name }));
    await sync.syncNow();
  }

  return (
    <Sheet
      title={t('team.delete')}
      onClose={onClose}
      footer={
        <Button
          kind="destroy"
          label={t('team.deleteForGood')}
          disabled={lettersOf(typed) !== lettersOf(name)}
          onPress={deleteForGood}
        />
      }
    >
      <Notice tone="danger" text={t('team.deleteText')} />
      <TextBox
        label={t('team.typeName', { name })}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
    </Sheet>
  );
}
