import dayjs from 'dayjs';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../lib/format';
import { IconButton, Inline, Labelled } from '../ui';
import { DatePicker } from './date-picker';
import { useField, type FieldProps } from './use-field';

export { DatePicker };

/** A calendar day, as `YYYY-MM-DD`. */
export function DayField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values, Output> & { optional?: boolean }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Inline gap="xs">
        <DatePicker
          mode="date"
          label={label}
          invalid={!!error}
          value={value ? dayjs(value) : null}
          onChange={(picked) => onChange(picked && dayOf(picked))}
        />
        {optional && !!value && (
          <IconButton icon={X} tone="muted" label={t('forms.clear')} onPress={() => onChange(null)} />
        )}
      </Inline>
    </Labelled>
  );
}

/** A moment, as epoch milliseconds, picked in the device's time zone. */
export function InstantField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Inline>
        {(['date', 'time'] as const).map((mode) => (
          <DatePicker
            key={mode}
            mode={mode}
            label={t(`forms.${mode}Of`, { label })}
            invalid={!!error}
            value={typeof value === 'number' ? dayjs(value) : null}
            onChange={(picked) => picked && onChange(picked.valueOf())}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
