import type { LucideIcon } from 'lucide-react-native';
import { corner, floatingShadow, size, themedStyles, useTheme, type Tone } from '../../theme';
import { Touchable } from './touchable';
import type { Action } from './use-action';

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

export function IconButton({ icon: Icon, label, tone = 'ink', kind = 'bare', selected, ...props }: Props) {
  const { color } = useTheme();
  const styles = useStyles();
  const iconColor = kind === 'main' ? color.onFill : color[selected ? 'accent' : tone];
  return (
    <Touchable
      aria-label={label}
      role={selected === undefined ? 'button' : 'switch'}
      aria-checked={selected}
      filled={kind === 'main' || selected}
      style={[styles.bare, styles[kind], selected && styles.selected]}
      {...props}
    >
      <Icon size={size.icon} color={iconColor} />
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  bare: {
    width: size.touch,
    height: size.touch,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
}));
