import type { FieldValues } from 'react-hook-form';
import { Card, ToggleRow } from '../ui';
import { useField, type FieldProps } from './use-field';

export function ToggleField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { value, onChange } = useField(form, name);
  return (
    <Card flush>
      <ToggleRow title={label} subtitle={hint} value={!!value} onChange={onChange} />
    </Card>
  );
}
