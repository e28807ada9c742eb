import { alertSchema, SEARCH_TYPES, type Alert } from '@bringsel/core';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { correctAlert, raiseAlert } from '../../lib/alerts/actions';
import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { ChoiceField, editedValues, FormScreen, TextField, ToggleField, useSchemaForm } from '../forms';
import { PlaceField } from '../places/place-field';
import { LiveNotice } from '../shell/live-notice';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { goBack, Notice } from '../ui';

const formSchema = alertSchema.pick({
  title: true,
  searchType: true,
  briefing: true,
  meetingPoint: true,
  exercise: true,
});

/** Only the title has to be typed. */
export function AlertForm({ orgId, alert }: { orgId: string; alert?: Alert }) {
  const { t } = useTranslation();
  const session = useSession();
  const team = useRecord('organization', orgId).data?.name ?? '';
  const form = useSchemaForm(
    formSchema,
    alert ?? { title: '', searchType: 'area', briefing: '', meetingPoint: null, exercise: false },
  );
  const exercise = useWatch({ control: form.control, name: 'exercise' });
  const parent = alert ? `/alerts/${alert.id}` : '/alerts';

  return (
    <FormScreen
      large
      title={t(alert ? 'alerts.edit' : 'alerts.new')}
      submitLabel={alert ? undefined : t(exercise ? 'alerts.sendExercise' : 'alerts.send')}
      parent={parent}
      toolbar={<LiveNotice />}
      form={form}
      onSubmit={async (values) => {
        if (!alert) return router.replace(`/alerts/${(await raiseAlert(session, orgId, values)).id}`);
        await correctAlert(session, alert.id, editedValues(form, values));
        goBack(parent);
      }}
    >
      {alert && <Notice text={t('alerts.editHint')} />}
      <TextField
        form={form}
        name="title"
        label={t('alerts.title')}
        placeholder={t('alerts.titleExample')}
        autoFocus={!alert}
      />
      <ChoiceField
        form={form}
        name="searchType"
        label={t('alerts.searchType')}
        options={SEARCH_TYPES.map((type) => ({
          value: type,
          label: t(`searchTypes.${type}`),
          icon: SEARCH_TYPE_ICONS[type],
        }))}
      />
      <PlaceField form={form} name="meetingPoint" label={t('alerts.meetingPoint')} />
      <TextField
        form={form}
        name="briefing"
        label={t('alerts.briefing')}
        hint={t('alerts.briefingHint', { team })}
        multiline
      />
      <ToggleField form={form} name="exercise" label={t('alerts.exercise')} hint={t('alerts.exerciseHint')} />
    </FormScreen>
  );
}
