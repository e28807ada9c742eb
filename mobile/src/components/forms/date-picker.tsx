import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { currentLocale } from '../../lib/i18n';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { Button, Text, Touchable } from '../ui';
import { Dialog } from '../ui/dialog';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ mode, label, value, onChange, invalid }: DatePickerProps) {
  const { t } = useTranslation();
  const { color, night } = useTheme();
  const styles = useStyles();
  const [spinning, setSpinning] = useState<Date | null>(null);
  const Icon = mode === 'date' ? Calendar : Clock;
  const text = value?.format(mode === 'date' ? 'll' : 'LT') ?? t('forms.choose');

  function open() {
    const start = (value ?? dayjs()).toDate();
    if (Platform.OS === 'ios') return setSpinning(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: currentLocale() !== 'en',
      onValueChange: (_event, picked) => onChange(dayjs(picked)),
    });
  }

  function accept() {
    onChange(dayjs(spinning));
    setSpinning(null);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={open}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Text tone={value ? 'ink' : 'muted'} numberOfLines={1} grow>
          {text}
        </Text>
        <Icon size={size.icon} color={color.muted} />
      </Touchable>
      {spinning && (
        <Dialog label={label} onClose={() => setSpinning(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={currentLocale()}
            themeVariant={night ? 'dark' : 'light'}
            value={spinning}
            onValueChange={(_event, picked) => setSpinning(picked)}
            style={styles.spinner}
          />
          <Button label={t('common.done')} onPress={accept} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((color) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingLeft: space.gutter,
    paddingRight: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  invalid: { borderColor: color.danger },
  spinner: { alignSelf: 'center' },
}));
