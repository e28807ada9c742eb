import dayjs from 'dayjs';
import { useState } from 'react';
import { dayOf } from '../../lib/format';
import { corner, size, space, textStyles, useTheme } from '../../theme';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ mode, label, value, onChange, invalid }: DatePickerProps) {
  const { color } = useTheme();
  // While a year is being typed, the input passes through 0002 and 0020.
  const [typing, setTyping] = useState<string | null>(null);

  function type(text: string) {
    setTyping(text);
    const base = value ?? dayjs();
    if (text === '') onChange(null);
    else if (mode === 'time') onChange(dayjs(`${dayOf(base)}T${text}`));
    else if (text >= '1000') onChange(dayjs(`${text}T${base.format('HH:mm')}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={typing ?? value?.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm') ?? ''}
      onChange={(event) => type(event.target.value)}
      onBlur={() => setTyping(null)}
      style={{
        flex: mode === 'date' ? '3 1 auto' : '2 1 auto',
        minWidth: 0,
        boxSizing: 'border-box',
        height: size.control,
        paddingInline: space.md,
        border: `1px solid ${invalid ? color.danger : color.outline}`,
        borderRadius: corner.control,
        outlineColor: color.accent,
        background: color.card,
        color: value ? color.ink : color.muted,
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
      }}
    />
  );
}
