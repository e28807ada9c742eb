import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useActiveOrganization, useActor, useOrganizations } from '../../lib/session/hooks';
import { Avatar, Column, Row, RowGroup } from '../ui';
import { switchOrganization } from './enter-organization';
import { describeRoles, rolesIn } from './roles';

/** The user's organizations to switch between, and the two ways into another. */
export function OrganizationRows({ onChosen }: { onChosen?(): void }) {
  const { t } = useTranslation();
  const actor = useActor();
  const organizations = useOrganizations();
  const active = useActiveOrganization();
  const choose = (action: () => unknown) => () => {
    onChosen?.();
    action();
  };

  return (
    <Column gap="md">
      {active && (
        <Column role="radiogroup" aria-label={t('team.organizations')}>
          <RowGroup>
            {organizations.map(({ id, name }) => (
              <Row
                key={id}
                role="radio"
                checked={id === active.id}
                title={name}
                subtitle={describeRoles(rolesIn(id, actor))}
                leading={<Avatar name={name} />}
                onPress={choose(() => switchOrganization(id))}
              />
            ))}
          </RowGroup>
        </Column>
      )}
      <RowGroup>
        <Row
          icon={MailOpen}
          title={t('team.join')}
          subtitle={t('team.joinHint')}
          onPress={choose(() => router.push('/join'))}
        />
        <Row
          icon={Plus}
          title={t('team.create')}
          subtitle={t('team.createHint')}
          onPress={choose(() => router.push('/team/new'))}
        />
      </RowGroup>
    </Column>
  );
}
