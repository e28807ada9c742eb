import type { LucideIcon } from 'lucide-react-native';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { Text } from './text';
import { Touchable } from './touchable';
import type { Action } from './use-action';

type Props = {
  label: string;
  onPress: Action;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  selected?: boolean;
  large?: boolean;
  disabled?: boolean;
};

export function Chip({ label, icon: Icon, role, selected = false, large, ...props }: Props) {
  const { color } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role && selected}
      filled={selected}
      style={[styles.chip, large && styles.large, selected && styles.selected]}
      {...props}
    >
      {Icon && <Icon size={large ? size.icon : size.smallIcon} color={color[tone]} />}
      <Text variant={large ? 'strong' : 'label'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    minWidth: size.control,
    maxWidth: size.sidebar,
    paddingHorizontal: space.gutter,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  large: { minHeight: size.glove },
  selected: { backgroundColor: color.selection, borderColor: color.accent },
  label: { flexShrink: 1 },
}));
