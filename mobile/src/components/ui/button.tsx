import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { corner, size, space, textStyles, themedStyles, useTheme, type Colors } from '../../theme';
import { useAction, type Action } from './use-action';

const KINDS = {
  main: { mode: 'contained', fill: 'ink', text: 'onFill' },
  plain: { mode: 'outlined', fill: 'card', text: 'ink' },
  quiet: { mode: 'text', fill: null, text: 'accent' },
  danger: { mode: 'outlined', fill: 'card', text: 'danger' },
  destroy: { mode: 'contained', fill: 'danger', text: 'onFill' },
  accent: { mode: 'contained', fill: 'accent', text: 'onFill' },
  good: { mode: 'contained', fill: 'good', text: 'onFill' },
  signal: { mode: 'contained', fill: 'signal', text: 'onFill' },
} as const satisfies Record<string, { mode: string; fill: keyof Colors | null; text: keyof Colors }>;

export type ButtonProps = {
  label: string;
  onPress: Action;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** For gloved hands. */
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, kind = 'main', icon: Icon, large, disabled, style }: ButtonProps) {
  const { color } = useTheme();
  const styles = useStyles();
  const { run, busy } = useAction(onPress);
  const { mode, fill, text } = KINDS[kind];
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      buttonColor={fill ? color[fill] : undefined}
      textColor={color[text]}
      icon={Icon && ((icon) => <Icon size={size.icon} color={icon.color} />)}
      loading={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.button, style]}
      contentStyle={large ? styles.large : styles.regular}
      labelStyle={[styles.label, kind === 'quiet' && styles.quietLabel]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = themedStyles((color) => ({
  button: { borderRadius: corner.control, borderColor: color.divider, maxWidth: '100%' },
  regular: { minHeight: size.control },
  large: { minHeight: size.glove },
  label: { ...textStyles.strong, flexShrink: 1 },
  quietLabel: { fontSize: textStyles.compact.fontSize, marginVertical: space.sm },
}));
