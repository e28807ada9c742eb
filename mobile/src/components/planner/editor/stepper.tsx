import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corner, size, themedStyles, useTheme } from '../../../theme';
import { NumberBox } from '../../forms';
import { Column, Inline, Text, Touchable } from '../../ui';

type Props = {
  label: string;
  unit: string;
  value: number | null;
  step: number;
  error?: string | false | null;
  /** Brings a stepped value back into its range. */
  within(value: number): number;
  onChange(value: number | null): void;
};

/** A number that can be typed, or stepped with gloves on. */
export function Stepper({ label, unit, value, step, error, within, onChange }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const steps = (value || 0) / step;
  return (
    <Column gap="xs">
      <Inline>
        <Text variant="label" tone="muted" grow>
          {label}
        </Text>
        <Touchable
          aria-label={t('pattern.less', { label })}
          style={styles.step}
          onPress={() => onChange(within((Math.ceil(steps) - 1) * step))}
        >
          <Minus size={size.icon} color={color.ink} />
        </Touchable>
        <View style={styles.box}>
          <NumberBox
            hideLabel
            label={label}
            unit={unit}
            value={value}
            onChange={onChange}
            selectTextOnFocus
          />
        </View>
        <Touchable
          aria-label={t('pattern.more', { label })}
          style={styles.step}
          onPress={() => onChange(within((Math.floor(steps) + 1) * step))}
        >
          <Plus size={size.icon} color={color.ink} />
        </Touchable>
      </Inline>
      {!!error && (
        <Text variant="note" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((color) => ({
  box: { width: size.glove * 2 },
  step: {
    width: size.glove,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: color.tint,
  },
}));
