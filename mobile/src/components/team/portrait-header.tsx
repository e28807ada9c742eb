import { size } from '../../theme';
import { Avatar, Column, Text } from '../ui';

type Props = { name: string; subtitle: string };

export function PortraitHeader({ name, subtitle }: Props) {
  return (
    <Column gap="sm" align="center">
      <Avatar name={name} diameter={size.tabBar} />
      <Text variant="title" role="heading" aria-level={2} centered style={{ maxWidth: '100%' }}>
        {name}
      </Text>
      <Text variant="compact" tone="muted" centered>
        {subtitle}
      </Text>
    </Column>
  );
}
