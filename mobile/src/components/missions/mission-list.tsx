import type { Organization } from '@bringsel/core';
import dayjs from 'dayjs';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useHasRole } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { warmUpMap } from '../map/warm-up';
import { SyncTag } from '../sync/sync-tag';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { IconButton, Inline, List, Row, Screen } from '../ui';
import { MissionTags } from './mission-tags';

export function MissionList({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCommander = useHasRole(organization.id, 'commander');
  const { data, error, refetch } = useRecords('mission', {
    where: { orgId: organization.id },
    orderBy: 'createdAt',
    descending: true,
  });
  const openFirst = data && partition(data, ({ closedAt }) => closedAt === null).flat();
  const hasOpenOne = openFirst?.[0]?.closedAt === null;
  useEffect(() => {
    if (hasOpenOne) warmUpMap();
  }, [hasOpenOne]);
  const add = { label: t('missions.add'), onPress: () => router.push('/missions/new') };

  return (
    <Screen
      title={t('nav.missions')}
      parent="/team"
      layout="list"
      actions={isCommander && <IconButton kind="main" icon={Plus} {...add} />}
    >
      <List
        query={{ data: openFirst, error, refetch }}
        headingOf={({ closedAt, createdAt }) =>
          closedAt ? dayjs(createdAt).format('MMMM YYYY') : t('missions.openOnes')
        }
        renderRow={(mission) => (
          <Row
            icon={SEARCH_TYPE_ICONS[mission.searchType]}
            tone={mission.closedAt ? 'muted' : 'signal'}
            title={mission.title}
            subtitle={joinParts(t(`searchTypes.${mission.searchType}`), format.dayAndTime(mission.createdAt))}
            onPress={() => router.push(`/missions/${mission.id}`)}
          >
            <Inline wrap gap="xs">
              <MissionTags mission={mission} />
              <SyncTag quiet state={mission.syncState} />
            </Inline>
          </Row>
        )}
        empty={{
          icon: Radar,
          title: t('missions.empty'),
          text: t(isCommander ? 'missions.emptyHintCommander' : 'missions.emptyHint'),
          action: isCommander && add,
        }}
      />
    </Screen>
  );
}
