import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../lib/format';
import { corner, size, space, textStyles, useTheme } from '../../theme';
import { Text } from '../ui';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ mode, label, value, onChange, invalid }: DatePickerProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [focused, setFocused] = useState(false);
  // While a year is being typed, the input passes through 0002 and 0020.
  const [typing, setTyping] = useState<string | null>(null);

  function type(text: string) {
    setTyping(text);
    const base = value ?? dayjs();
    if (text === '') onChange(null);
    else if (mode === 'time') onChange(dayjs(`${dayOf(base)}T${text}`));
    else if (text >= '1000') onChange(dayjs(`${text}T${base.format('HH:mm')}`));
  }

  function leave() {
    setTyping(null);
    setFocused(false);
  }

  return (
    <View style={styles[mode]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={typing ?? value?.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm') ?? ''}
        onChange={(event) => type(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={{
          width: '100%',
          boxSizing: 'border-box',
          height: size.control,
          paddingInline: space.md,
          border: `1px solid ${invalid ? color.danger : color.outline}`,
          borderRadius: corner.control,
          outlineColor: color.accent,
          background: color.card,
          // The input writes dates in the browser's language, so at rest the app's own wording covers it.
          color: focused ? color.ink : 'transparent',
          fontFamily: textStyles.body.fontFamily,
          fontSize: textStyles.body.fontSize,
        }}
      />
      {!focused && (
        <Text aria-hidden tone={value ? 'ink' : 'muted'} numberOfLines={1} style={styles.wording}>
          {value?.format(mode === 'date' ? 'll' : 'LT') ?? t('forms.choose')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
  wording: { position: 'absolute', left: space.gutter, top: space.md, pointerEvents: 'none' },
});
