import type { Dog } from '@bringsel/core';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useOrganizations, useSession } from '../../lib/session/hooks';
import { RowGroup, Section, Text, ToggleRow } from '../ui';

/** Shows nothing to anyone but the owner, nor to a solo handler. */
export function DogSharing({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const organizations = useOrganizations();
  if (dog.ownerUserId !== userId || organizations.length === 0) return null;
  return (
    <Section title={t('team.sharing')}>
      <RowGroup>
        {organizations.map(({ id, name }) => (
          <ToggleRow
            key={id}
            icon={Users}
            title={t('team.shareWith', { name })}
            value={dog.orgId === id}
            onChange={(shared) => store.update('dog', dog.id, { orgId: shared ? id : null })}
          />
        ))}
      </RowGroup>
      <Text variant="note" tone="muted">
        {t('team.sharingHint', { count: organizations.length })}
      </Text>
    </Section>
  );
}
