import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, rippleOf, size, space, themedStyles, useTheme, type Colors, type Tone } from '../../theme';
import { Text } from './text';
import { useAction, type Action } from './use-action';

type Looks = { fill: keyof Colors | null; text: Tone | 'onFill' };

const KINDS = {
  main: { fill: 'ink', text: 'onFill' },
  plain: { fill: 'card', text: 'ink' },
  quiet: { fill: null, text: 'accent' },
  danger: { fill: 'card', text: 'danger' },
  destroy: { fill: 'danger', text: 'onFill' },
  accent: { fill: 'accent', text: 'onFill' },
  good: { fill: 'good', text: 'onFill' },
  signal: { fill: 'signal', text: 'onFill' },
} satisfies Record<string, Looks>;

const greyedOut = ({ fill, text }: Looks): Looks => ({
  fill: text === 'onFill' ? 'divider' : fill,
  text: 'muted',
});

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

/** Paper's own button, text input and progress bar ask for native animations, which a browser warns about. */
export function Button({ label, onPress, kind = 'main', icon: Icon, large, disabled, style }: ButtonProps) {
  const { color } = useTheme();
  const styles = useStyles();
  const { run, busy } = useAction(onPress);
  const { fill, text } = disabled ? greyedOut(KINDS[kind]) : KINDS[kind];
  return (
    <View style={[styles.shape, fill && { backgroundColor: color[fill] }, style]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-busy={busy}
        borderless
        rippleColor={rippleOf(color[text])}
        disabled={disabled}
        onPress={run}
        style={[styles.face, fill === 'card' && styles.outlined, !fill && styles.bare, large && styles.large]}
      >
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={color[text]} />
          ) : (
            Icon && <Icon size={size.icon} color={color[text]} />
          )}
          <Text variant="strong" tone={text} centered numberOfLines={2} style={styles.label}>
            {label}
          </Text>
        </>
      </TouchableRipple>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  shape: { borderRadius: corner.control, maxWidth: '100%' },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  outlined: { borderWidth: 1, borderColor: color.divider },
  bare: { paddingHorizontal: space.md },
  large: { minHeight: size.glove },
  label: { flexShrink: 1, userSelect: 'none' },
}));
