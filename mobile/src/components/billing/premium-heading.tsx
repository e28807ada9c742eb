import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Column, IconBadge, Inline, Text } from '../ui';

export function PremiumHeading({
  icon = Sparkles,
  title,
  text,
}: {
  icon?: LucideIcon;
  title: string;
  text: string;
}) {
  return (
    <Inline gap="md">
      <IconBadge icon={icon} large />
      <Column gap="hair" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="compact" tone="muted">
          {text}
        </Text>
      </Column>
    </Inline>
  );
}
