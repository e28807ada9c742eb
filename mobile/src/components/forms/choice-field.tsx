import type { FieldValues } from 'react-hook-form';
import { Choices, Labelled, MultiChoices, type Option } from '../ui';
import { useField, type FieldProps } from './use-field';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<string | number | boolean | null>[];
  large?: boolean;
};

/** With `optional`, pressing the chosen chip again clears the field. */
export function ChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  optional,
  ...choices
}: Props<Values, Output> & { optional?: boolean }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={choices.label} hint={hint} error={error}>
      <Choices
        {...choices}
        value={value}
        onChange={(chosen) => onChange(optional && chosen === value ? null : chosen)}
      />
    </Labelled>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  ...choices
}: Props<Values, Output>) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={choices.label} hint={hint} error={error}>
      <MultiChoices {...choices} value={value ?? []} onChange={onChange} />
    </Labelled>
  );
}
