import { useCallback, useSyncExternalStore } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { textForCode } from '../../lib/describe-error';
import type { Form } from './use-schema-form';

export type FieldProps<Values extends FieldValues, Output> = {
  form: Form<Values, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
};

/** A schema's own message is an error code, which the locale files put into words. */
export function useField<Values extends FieldValues, Output>(form: Form<Values, Output>, name: Path<Values>) {
  const { field } = useController({ control: form.control, name });
  // The controller's own `fieldState` would draw every field again at each submit, and hold up the save.
  const message = useSyncExternalStore(
    useCallback((callback) => form.subscribe({ formState: { errors: true }, callback }), [form]),
    () => form.getFieldState(name).error?.message,
  );
  return { ...field, error: message && (textForCode(message) ?? message) };
}
