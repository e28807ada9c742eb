import { Refusal } from '@bringsel/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import i18next from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { reportFault } from '../../lib/crash-reports';
import { describeError } from '../../lib/describe-error';

export type Form<Values extends FieldValues, Output = unknown> = UseFormReturn<Values, unknown, Output>;

/** A form checked by one of core's schemas, so that each rule is written once for form and server. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): Form<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { t } = i18next;
  if (Number.isNaN(issue.input)) return t('forms.notANumber');
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('forms.required');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('forms.wholeNumber');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('forms.email');
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return t('forms.chooseSome', { limit: issue.minimum });
    return t(issue.origin === 'string' ? 'forms.tooShort' : 'forms.tooSmall', { limit: issue.minimum });
  }
  if (issue.code === 'too_big')
    return t(issue.origin === 'string' ? 'forms.tooLong' : 'forms.tooBig', { limit: issue.maximum });
  return t('forms.invalid');
}

/**
 * The press handler that submits a form. A failure keeps the draft and shows as the form's error,
 * or at the field that the refusal names in `details.field`.
 */
export function submitter<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  onSubmit: (values: Output) => unknown,
) {
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      reportFault(error);
      const field = error instanceof Refusal && String(error.details.field);
      const name = field && field in form.getValues() ? (field as Path<Values>) : 'root';
      form.setError(name, { message: describeError(error) }, { shouldFocus: true });
    }
  });
  return () => submit();
}

/** Only what the user changed, so that saving keeps what someone else changed while the form was open. */
export const editedValues = <Values extends FieldValues, Output extends FieldValues>(
  form: Form<Values, Output>,
  values: Output,
) => pickBy(values, (value, name) => !isEqual(value, form.formState.defaultValues?.[name as string]));
