import { size } from '../../theme';
import { Avatar, Column, Text } from '../ui';

/** A longer name would fill three lines of a small phone in the title's size. */
const MAX_TITLE_LETTERS = 32;

type Props = { name: string; subtitle: string };

export function PortraitHeader({ name, subtitle }: Props) {
  return (
    <Column gap="sm" align="center">
      <Avatar name={name} diameter={size.tabBar} />
      <Text
        variant={name.length > MAX_TITLE_LETTERS ? 'heading' : 'title'}
        role="heading"
        aria-level={2}
        centered
        style={{ maxWidth: '100%' }}
      >
        {name}
      </Text>
      <Text variant="compact" tone="muted" centered>
        {subtitle}
      </Text>
    </Column>
  );
}
