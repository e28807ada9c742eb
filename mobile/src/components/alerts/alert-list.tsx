import type { Organization } from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useMyResponse } from '../../lib/alerts/hooks';
import { useRecordList } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useHasRole, useOrganizations } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { ConfirmEmailCard } from '../auth/confirm-email-card';
import { LiveNotice } from '../shell/live-notice';
import { NotificationOffer } from '../shell/notification-offer';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { Button, List, Row, RowGroup, Screen } from '../ui';
import { AlertTags } from './alert-tags';
import { PagerRow } from './pager-row';

/** Lists the alerts of all the user's teams. A new one goes to the active team. */
export function AlertList({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const commands = useHasRole(organization.id, 'commander', 'operations');
  const alerts = useRecordList('alert', { orderBy: 'createdAt', descending: true });
  const openFirst = alerts.data && sortBy(alerts.data, [({ status }) => status !== 'open']);
  return (
    <Screen
      title={t('nav.alerts')}
      parent="/team"
      layout="list"
      toolbar={<LiveNotice />}
      footer={
        commands && (
          <Button
            large
            kind="signal"
            icon={Siren}
            label={t('alerts.raise')}
            onPress={() => router.push('/alerts/new')}
          />
        )
      }
    >
      <List
        query={{ ...alerts, data: openFirst }}
        headingOf={({ status }) => t(status === 'open' ? 'alerts.open' : 'alerts.earlier')}
        renderRow={(alert) => <AlertRow alert={alert} />}
        empty={{
          icon: Siren,
          title: t('alerts.empty'),
          text: t(commands ? 'alerts.emptyForCommanders' : 'alerts.emptyHint'),
        }}
        footer={
          <>
            <ConfirmEmailCard />
            <NotificationOffer reason={t('alerts.notificationsOff')} />
            <RowGroup>
              <PagerRow />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}

function AlertRow({ alert }: { alert: Stored<'alert'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const teams = useOrganizations();
  const answer = useMyResponse(alert.id).data?.answer;
  return (
    <Row
      icon={SEARCH_TYPE_ICONS[alert.searchType]}
      tone={alert.status === 'open' ? 'signal' : 'muted'}
      title={alert.title}
      subtitle={joinParts(
        teams.length > 1 && teams.find(({ id }) => id === alert.orgId)?.name,
        format.dayAndTime(alert.createdAt),
        t(`searchTypes.${alert.searchType}`),
        answer && t(`alerts.answered.${answer}`),
      )}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    >
      <AlertTags alert={alert} />
    </Row>
  );
}
