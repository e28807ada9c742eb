import type { ReactNode } from 'react';
import { size } from '../../theme';
import { Avatar, Column, Text } from '../ui';

type Props = { name: string; title?: string; subtitle: string; children?: ReactNode };

export function PortraitHeader({ name, title = name, subtitle, children }: Props) {
  return (
    <Column gap="sm" align="center">
      <Avatar name={name} diameter={size.tabBar} />
      <Text variant="title" role="heading" aria-level={2} centered style={{ maxWidth: '100%' }}>
        {title}
      </Text>
      <Text variant="compact" tone="muted" centered>
        {subtitle}
      </Text>
      {children}
    </Column>
  );
}
