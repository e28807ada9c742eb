import type { LucideIcon } from 'lucide-react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { corner, floatingShadow, rippleOf, size, themedStyles, useTheme, type Tone } from '../../theme';
import { useAction, type Action } from './use-action';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: Action;
  tone?: Tone;
  /** `floating` is for buttons on a map, `main` for a screen's one main action. */
  kind?: 'bare' | 'floating' | 'main';
  selected?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  tone = 'ink',
  kind = 'bare',
  selected,
  disabled,
  onPress,
}: Props) {
  const { color } = useTheme();
  const styles = useStyles();
  const { run } = useAction(onPress);
  const iconColor = kind === 'main' ? color.onFill : color[selected ? 'accent' : tone];
  return (
    <PaperIconButton
      icon={() => <Icon size={size.icon} color={iconColor} />}
      accessibilityLabel={label}
      aria-pressed={selected}
      accessibilityState={{ disabled, selected }}
      rippleColor={rippleOf(iconColor)}
      // Paper's default reaches over the next button.
      hitSlop={0}
      disabled={disabled}
      onPress={run}
      style={[styles.bare, styles[kind], selected && styles.selected, disabled && styles.disabled]}
      contentStyle={styles.face}
    />
  );
}

const useStyles = themedStyles((color) => ({
  bare: {
    width: size.touch,
    height: size.touch,
    margin: 0,
    borderRadius: corner.round,
    overflow: 'visible',
  },
  face: { borderRadius: corner.round },
  floating: {
    width: size.control,
    height: size.control,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.divider,
    ...floatingShadow,
  },
  main: { backgroundColor: color.ink },
  selected: { backgroundColor: color.selection },
  disabled: { opacity: 0.5 },
}));
