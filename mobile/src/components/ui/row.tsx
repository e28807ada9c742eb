import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useTheme, type Tone } from '../../theme';
import { IconBadge } from './icon-badge';
import { Column, Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import type { Action } from './use-action';

export type RowProps = {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Beside the title, or under it where both do not fit, so that it takes no width from the text. */
  tag?: ReactNode;
  /** A short value. Not a control: those go in `action`. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  action?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?: Action;
  /** Makes the row a choice, with `checked`. */
  role?: 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  disabled?: boolean;
};

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  tag,
  trailing,
  action,
  children,
  onPress,
  role,
  checked,
  disabled,
}: RowProps) {
  const { color } = useTheme();
  const Mark = markFor({ role, checked, onPress, action });
  const heading = (
    <Text variant="strong" numberOfLines={3} style={styles.title}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Column gap="hair" grow>
        {tag ? (
          <Inline wrap gap="xs">
            {heading}
            {tag}
          </Inline>
        ) : (
          heading
        )}
        {!!subtitle && (
          <Text variant="note" tone="muted" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
      {Mark && <Mark size={size.icon} color={checked ? color.accent : color.outline} />}
    </>
  );
  const style = [styles.row, !!action && styles.besideAction];
  const row = onPress ? (
    <Touchable
      role={role}
      aria-checked={role && !!checked}
      disabled={disabled}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!action) return row;
  return (
    <Inline gap="none" style={styles.withAction}>
      {row}
      {action}
    </Inline>
  );
}

function markFor({ role, checked, onPress, action }: Partial<RowProps>) {
  if (role === 'checkbox') return checked ? SquareCheck : Square;
  if (role === 'radio') return checked ? Check : null;
  return onPress && !role && !action ? ChevronRight : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.glove,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: { maxWidth: '100%', marginRight: 'auto' },
  besideAction: { flex: 1, paddingRight: space.sm },
  withAction: { paddingRight: space.sm },
});
