import type { Organization } from '@bringsel/core';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCount } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useActor } from '../../lib/session/hooks';
import { AlertsRow } from '../alerts/alerts-row';
import { ReadinessRow } from '../dog-record/readiness-row';
import { EquipmentRow } from '../equipment/equipment-row';
import { MissionsRow } from '../missions/missions-row';
import { RosterRow } from '../roster/roster-row';
import { SessionsRow } from '../sessions/sessions-row';
import { TimesheetRow } from '../timesheet/timesheet-row';
import { Button, Row, RowGroup, Screen } from '../ui';
import { LeaveButton } from './leave-button';
import { PortraitHeader } from './portrait-header';
import { describeRoles, rolesIn } from './roles';
import { ShareDogsPrompt } from './share-dogs-prompt';

export function TeamOverview({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const { id: orgId, name, modules } = organization;
  const roles = rolesIn(orgId, useActor());
  const { data: memberCount } = useCount('membership', { orgId, status: 'active' });
  const { data: dogCount } = useCount('dog', { orgId, retired: false });
  const isAlone = memberCount === 1;

  return (
    <Screen title={t('nav.team')}>
      <PortraitHeader name={name} subtitle={t('team.yourRoles', { roles: describeRoles(roles) })} />
      {isAlone && (
        <Button icon={UserPlus} label={t('members.invite')} onPress={() => router.push('/members/invite')} />
      )}
      {modules.includes('operations') && (
        <RowGroup>
          <AlertsRow organization={organization} />
          <MissionsRow organization={organization} />
        </RowGroup>
      )}
      <RowGroup>
        {modules.includes('training') && <SessionsRow organization={organization} />}
        {modules.includes('training') && roles.includes('trainer') && (
          <Row
            icon={ClipboardList}
            title={t('team.training')}
            subtitle={t('team.trainingHint')}
            onPress={() => router.push('/team/training')}
          />
        )}
        {modules.includes('roster') && <RosterRow organization={organization} />}
        {modules.includes('roster') && <TimesheetRow organization={organization} />}
        {modules.includes('equipment') && <EquipmentRow organization={organization} />}
        <ReadinessRow organization={organization} />
        <Row
          icon={Users}
          title={t('nav.members')}
          subtitle={joinParts(
            !!memberCount && t('members.count', { count: memberCount }),
            !!dogCount && t('members.dogCount', { count: dogCount }),
          )}
          onPress={() => router.push('/members')}
        />
      </RowGroup>
      <ShareDogsPrompt orgId={orgId} />
      {roles.includes('admin') && (
        <RowGroup>
          <Row
            icon={SlidersHorizontal}
            title={t('team.settings')}
            subtitle={t('team.settingsHint')}
            onPress={() => router.push('/team/settings')}
          />
        </RowGroup>
      )}
      {!!memberCount && !isAlone && <LeaveButton organization={organization} />}
    </Screen>
  );
}
