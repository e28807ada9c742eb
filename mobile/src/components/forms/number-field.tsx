import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { currentLocale } from '../../lib/i18n';
import { parseNumber } from '../../lib/parse-number';
import { Text, TextBox, type TextBoxProps } from '../ui';
import { useSubmitOnEnter } from './submit-on-enter';
import { useField, type FieldProps } from './use-field';

type NumberOptions = {
  unit?: string;
  /** Offers a minus sign, which the decimal keypad lacks. */
  signed?: boolean;
  /** For a value that is stored in one unit and typed in another. */
  convert?: { toShown(stored: number): number; toStored(shown: number): number };
};

type NumberBoxProps = Omit<TextBoxProps, 'value' | 'onChange'> &
  NumberOptions & { value: number | null; onChange(value: number | null): void };

const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Reports null while empty and NaN while the text is no number. */
export function NumberBox({ value, onChange, unit, signed, convert, ...props }: NumberBoxProps) {
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();

  function shownText() {
    if (typed && Object.is(typed.value, value)) return typed.text;
    if (value === null || Number.isNaN(value)) return '';
    return (convert?.toShown(value) ?? value).toLocaleString(currentLocale(), {
      useGrouping: false,
      maximumFractionDigits: 2,
    });
  }

  function type(text: string) {
    const shown = parseNumber(text);
    const stored = shown !== null && convert ? convert.toStored(shown) : shown;
    setTyped({ text, value: stored });
    onChange(stored);
  }

  return (
    <TextBox
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      value={shownText()}
      onChangeText={type}
      trailing={unit && <Text tone="muted">{unit}</Text>}
      {...props}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldProps<Values, Output> & NumberOptions & Pick<TextBoxProps, 'placeholder'>) {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  return (
    <NumberBox
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={error}
      onSubmitEditing={useSubmitOnEnter()}
      {...props}
    />
  );
}
