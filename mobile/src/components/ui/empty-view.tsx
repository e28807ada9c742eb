import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { size, space, type Tone } from '../../theme';
import { Button, type ButtonProps } from './button';
import { IconBadge } from './icon-badge';
import { Column } from './layout';
import { Text } from './text';

export type EmptyViewProps = {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  action?: ButtonProps | false;
};

export function EmptyView({ icon, title, text, tone, action }: EmptyViewProps) {
  return (
    <Column align="center" style={styles.view}>
      <IconBadge icon={icon} tone={tone} large />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {!!text && (
          <Text variant="compact" tone="muted" centered>
            {text}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { paddingVertical: space.xl, paddingHorizontal: space.gutter },
  words: { width: '100%', maxWidth: size.sidePanel },
});
