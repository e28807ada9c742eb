import { resultFromTally, trainingRecordSchema, type DraftOf, type TrainingRecord } from '@bringsel/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../forms';

const formSchema = trainingRecordSchema.omit({ id: true, updatedAt: true, assessorId: true });

const usePlainForm = (draft: DraftOf<'trainingRecord'>) => useSchemaForm(formSchema, draft);

export type TrainingFormState = ReturnType<typeof usePlainForm>;

/** Sets those fields that the user has not set themselves. */
export const suggest = (form: TrainingFormState, facts: Partial<TrainingRecord>) =>
  form.reset({ ...form.formState.defaultValues, ...facts } as TrainingRecord, {
    keepDirtyValues: true,
    keepErrors: true,
  });

/** In a new training, the result follows the tally of hides until the user picks another. */
export function useTrainingForm(draft: DraftOf<'trainingRecord'>) {
  const form = usePlainForm(draft);
  const result = useWatch({ control: form.control, compute: resultFromTally });
  const isNew = !draft.id;
  useEffect(() => {
    if (isNew && result) suggest(form, { result });
  }, [form, isNew, result]);
  return form;
}
