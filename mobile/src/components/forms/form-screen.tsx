import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTabCloseWarning } from '../../lib/browser-tab';
import { Button, Column, Screen, type ScreenProps } from '../ui';
import { confirmDiscard } from './confirm-discard';
import { FormError } from './form-error';
import { submitter, type Form } from './use-schema-form';

export type SubmitProps<Values extends FieldValues, Output> = {
  form: Form<Values, Output>;
  onSubmit(values: Output): unknown;
  submitLabel?: string;
  /** For gloved hands. */
  large?: boolean;
};

/** `onSubmit` saves and then navigates. Leaving any other way asks before typed text is lost. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  large,
  children,
  ...screen
}: SubmitProps<Values, Output> & Omit<ScreenProps, 'footer' | 'layout'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirtyFields } = useFormState({ control: form.control });
  const isDirty = Object.keys(dirtyFields).length > 0;
  const saving = useRef(false);

  useTabCloseWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (saving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const submit = submitter(form, async (values) => {
    saving.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      saving.current = false;
      throw error;
    }
  });

  return (
    <Screen
      {...screen}
      footer={
        <>
          <FormError form={form} pointsToFields />
          <Button label={submitLabel ?? t('common.save')} large={large} onPress={submit} />
        </>
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
