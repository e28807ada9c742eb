import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** `needsAttention` unfolds it, for instance when a field inside has an error. */
export function Fold({
  title,
  needsAttention,
  children,
}: {
  title: string;
  needsAttention?: boolean;
  children: ReactNode;
}) {
  const { color } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (needsAttention && !open) setOpen(true);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Column>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
        <Text variant="strong" grow>
          {title}
        </Text>
        <Chevron size={size.icon} color={color.muted} />
      </Touchable>
      {open && children}
    </Column>
  );
}

const useStyles = themedStyles((color) => ({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingHorizontal: space.gutter,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
}));
