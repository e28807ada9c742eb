import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, size, space, useTheme, WASH, type Tone } from '../../theme';
import { Button, type ButtonProps } from './button';
import { Column, Inline } from './layout';
import { Text } from './text';

type Props = {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  children?: ReactNode;
};

/** A message that stays on the screen for as long as it holds. */
export function Notice({ title, text, tone = 'accent', icon, action, children }: Props) {
  const { color } = useTheme();
  const warns = tone === 'danger' || tone === 'caution';
  const Icon = icon ?? (warns ? CircleAlert : Info);
  return (
    <Column
      role={warns ? 'alert' : 'status'}
      gap="md"
      style={[styles.notice, { backgroundColor: color[WASH[tone]] }]}
    >
      <Inline gap="md" align="flex-start">
        <Icon size={size.icon} color={color[tone]} />
        <Column gap="hair" grow>
          {!!title && <Text variant="strong">{title}</Text>}
          {!!text && <Text variant="compact">{text}</Text>}
        </Column>
      </Inline>
      {children}
      {action && <Button kind="plain" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.gutter, borderRadius: corner.card } });
