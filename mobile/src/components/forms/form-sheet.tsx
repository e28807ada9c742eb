import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, useAction } from '../ui';
import { confirmDiscard } from './confirm-discard';
import { FormError } from './form-error';
import type { SubmitProps } from './form-screen';
import { SubmitContext } from './submit-on-enter';
import { submitter } from './use-schema-form';

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Below the fields, such as Delete. */
  extra?: ReactNode;
};

/** A short form in a sheet, which closes once `onSubmit` has succeeded. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  large,
  title,
  onClose,
  children,
  extra,
}: SubmitProps<Values, Output> & Props) {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control: form.control });
  const submit = submitter(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  const { run: submitOnce } = useAction(submit);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      mayClose={Object.keys(dirtyFields).length > 0 ? confirmDiscard : undefined}
      footer={
        <>
          <FormError form={form} pointsToFields />
          <Button label={submitLabel ?? t('common.save')} large={large} onPress={submitOnce} />
        </>
      }
    >
      <SubmitContext value={submitOnce}>{children}</SubmitContext>
      {extra}
    </Sheet>
  );
}
