import X from 'lucide-react-native/icons/x';
import { Column, IconButton, Inline, Text } from '../../ui';

type Props = {
  title: string;
  detail?: string | null;
  warns?: boolean;
  close?: { label: string; onPress(): void } | false;
};

export function PanelHead({ title, detail, warns, close }: Props) {
  return (
    <Inline>
      <Column gap="none" grow>
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="note" tone={warns ? 'danger' : 'muted'} aria-live="polite" tabular>
            {detail}
          </Text>
        )}
      </Column>
      {close && <IconButton icon={X} {...close} />}
    </Inline>
  );
}
