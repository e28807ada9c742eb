import { DIFFICULTIES, TRAINING_RESULTS, TRAINING_TYPES, type DraftOf } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useDogNameOf, useMyDogs } from '../dogs/use-dogs';
import { ChoiceField, editedValues, FormScreen, InstantField, NumberField, TextField } from '../forms';
import { goBack, showToast } from '../ui';
import { ConditionFields } from './condition-fields';
import { LinkedTracksField } from './linked-tracks-field';
import { SEARCH_TYPE_ICONS } from './search-type-icons';
import { useTrainingForm } from './use-training-form';

/** Logs or edits the user's own training. For a shared dog of someone else, it is a trainer's assessment. */
export function TrainingForm({ draft }: { draft: DraftOf<'trainingRecord'> }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const { data: ownDogs = [] } = useMyDogs();
  const dogNameOf = useDogNameOf();
  const form = useTrainingForm(draft);
  const isOwn = draft.handlerId === userId;
  const dogIds = isOwn
    ? ownDogs.filter(({ id, retired }) => !retired || id === draft.dogId).map(({ id }) => id)
    : [draft.dogId];
  const parent = draft.id ? `/training/${draft.id}` : '/training';
  const newTitle = isOwn ? 'training.log' : 'training.assess';

  return (
    <FormScreen
      title={t(draft.id ? 'training.edit' : newTitle)}
      parent={parent}
      form={form}
      onSubmit={async (values) => {
        const edited = editedValues(form, values);
        const assessor = 'score' in edited ? { assessorId: values.score === null ? null : userId } : {};
        if (draft.id) await store.update('trainingRecord', draft.id, { ...edited, ...assessor });
        else await store.save('trainingRecord', { ...values, ...assessor });
        // The way back from a recording or an import shows no training.
        if (!draft.id && draft.trackIds?.length) router.dismissTo('/training');
        else goBack(parent);
        showToast(t('training.saved'));
      }}
    >
      <ChoiceField
        form={form}
        name="dogId"
        label={t('common.dog')}
        options={dogIds.map((value) => ({ value, label: dogNameOf(value) ?? '' }))}
      />
      <InstantField form={form} name="date" label={t('training.date')} />
      <ChoiceField
        form={form}
        name="type"
        label={t('training.type')}
        options={TRAINING_TYPES.map((value) => ({
          value,
          label: t(`searchTypes.${value}`),
          icon: SEARCH_TYPE_ICONS[value],
        }))}
      />
      <ChoiceField
        form={form}
        name="difficulty"
        label={t('training.difficulty')}
        options={DIFFICULTIES.map((value) => ({ value, label: String(value) }))}
      />
      <ChoiceField
        form={form}
        name="result"
        label={t('training.result')}
        options={TRAINING_RESULTS.map((value) => ({ value, label: t(`training.results.${value}`) }))}
      />
      <NumberField form={form} name="score" label={t('training.score')} hint={t('training.scoreHint')} />
      <TextField form={form} name="notes" label={t('common.notes')} multiline />
      {isOwn && <LinkedTracksField form={form} fillsIn={!draft.id} />}
      <ConditionFields form={form} />
    </FormScreen>
  );
}
