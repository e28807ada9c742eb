import { isActiveAdmin, type Role } from '@bringsel/core';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import type { Member } from '../../lib/team/use-people';
import { confirm, RowGroup, Section, Text, ToggleRow } from '../ui';
import { GIVEN_ROLES } from './roles';

export function RoleToggles({ member: { id, membership }, team }: { member: Member; team: Member[] }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const needsOtherAdmin =
    id === userId && team.some((other) => other.id !== id && isActiveAdmin(other.membership));

  async function toggle(role: Role) {
    const question = {
      title: t('members.giveUpTitle', { role: t(`roles.${role}`) }),
      text: t('members.ownRolesHint'),
      confirmLabel: t('members.giveUp'),
    };
    if (needsOtherAdmin && !(await confirm(question))) return;
    await store.update('membership', membership.id, { roles: xor(membership.roles, [role]) });
  }

  return (
    <Section title={t('members.roles')}>
      <RowGroup>
        {GIVEN_ROLES.map((role) => (
          <ToggleRow
            key={role}
            title={t(`roles.${role}`)}
            subtitle={t(`members.roleHints.${role}`)}
            value={membership.roles.includes(role)}
            disabled={needsOtherAdmin && !membership.roles.includes(role)}
            onChange={() => toggle(role)}
          />
        ))}
      </RowGroup>
      {needsOtherAdmin && (
        <Text variant="note" tone="muted">
          {t('members.ownRolesHint')}
        </Text>
      )}
    </Section>
  );
}
