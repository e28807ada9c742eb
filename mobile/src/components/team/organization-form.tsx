import { MODULES, newOrganizationSchema } from '@bringsel/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { randomId } from '../../lib/ids';
import { FormScreen, TextField, useSchemaForm } from '../forms';
import { RowGroup } from '../ui';
import { enterOrganization } from './enter-organization';
import { ModuleToggles } from './module-toggles';
import { TimeZoneRow } from './time-zone-row';
import { deviceTimeZone } from './time-zones';

export function OrganizationForm() {
  const { t } = useTranslation();
  const [id] = useState(randomId);
  const form = useSchemaForm(newOrganizationSchema, {
    id,
    name: '',
    timeZone: deviceTimeZone(),
    modules: [...MODULES],
  });
  const { field: timeZone } = useController({ control: form.control, name: 'timeZone' });
  const { field: modules } = useController({ control: form.control, name: 'modules' });
  return (
    <FormScreen
      title={t('team.create')}
      form={form}
      submitLabel={t('team.createNow')}
      onSubmit={(values) => enterOrganization('/api/organizations', values)}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('team.nameHint')}
        autoCapitalize="words"
        autoFocus
      />
      <RowGroup>
        <TimeZoneRow timeZone={timeZone.value} onChange={timeZone.onChange} />
      </RowGroup>
      <ModuleToggles
        modules={modules.value}
        onToggle={(module) => modules.onChange(xor(modules.value, [module]))}
      />
    </FormScreen>
  );
}
