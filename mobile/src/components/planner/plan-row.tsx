import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { SyncTag } from '../sync/sync-tag';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { Inline, Row, Tag, type RowProps } from '../ui';
import { describeCounts } from './describe-shapes';

/** Opens the plan, unless `onPress` says otherwise. */
export function PlanRow({ plan, ...row }: { plan: Stored<'mapPlan'> } & Partial<RowProps>) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const isMine = plan.ownerId === useSession().userId;
  return (
    <Row
      title={plan.name}
      subtitle={joinParts(
        t(`searchTypes.${plan.searchType}`),
        describeCounts((kind) => plan[kind].length),
      )}
      icon={SEARCH_TYPE_ICONS[plan.searchType]}
      onPress={() => router.push(`/plans/${plan.id}`)}
      {...row}
    >
      {(!!plan.orgId || plan.syncState !== 'synced') && (
        <Inline wrap gap="xs">
          {!!plan.orgId && <Tag icon={Users} label={isMine ? t('planner.shared') : nameOf(plan.ownerId)} />}
          <SyncTag state={plan.syncState} quiet />
        </Inline>
      )}
    </Row>
  );
}
