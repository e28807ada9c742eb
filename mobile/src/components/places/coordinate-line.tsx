import type { LatLon } from '@bringsel/core';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Inline, Text } from '../ui';
import { useCoordinates } from './use-coordinates';

/** A position in the user's format, with Copy. */
export function CoordinateLine({ at, title }: { at: LatLon; title?: string }) {
  const { t } = useTranslation();
  const { write, copy } = useCoordinates();
  return (
    <Inline>
      <Column gap="none" grow>
        {!!title && <Text variant="strong">{title}</Text>}
        <Text variant="compact" tone={title ? 'muted' : 'ink'} tabular selectable>
          {write(at)}
        </Text>
      </Column>
      <IconButton icon={Copy} tone="accent" label={t('places.copy')} onPress={() => copy(at)} />
    </Inline>
  );
}
