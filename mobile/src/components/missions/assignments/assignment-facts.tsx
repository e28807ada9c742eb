import { polygonAreaM2 } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import type { Team } from '../../../lib/missions/deployment';
import { useFormat } from '../../../lib/use-format';
import { describePattern } from '../../planner/describe-shapes';
import { Column, Inline, Text } from '../../ui';
import { AssignmentTag } from '../mission-tags';
import { useDescribeTeam } from './use-describe-team';

export function AssignmentFacts({ team }: { team: Team }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeTeam = useDescribeTeam();
  const { name, status, searchType, areaPolygon, pattern, callSign, notes } = team;
  return (
    <Column gap="xs">
      <Inline wrap justify="space-between">
        <Text variant="heading" style={{ maxWidth: '100%' }}>
          {name}
        </Text>
        <AssignmentTag status={status} />
      </Inline>
      <Text variant="compact" tone="muted">
        {joinParts(
          t(`searchTypes.${searchType}`),
          areaPolygon && format.area(polygonAreaM2(areaPolygon)),
          pattern && describePattern(pattern),
        )}
      </Text>
      <Text variant="compact">{describeTeam(team)}</Text>
      {!!callSign && <Text variant="strong">{t('assignments.callSignIs', { callSign })}</Text>}
      {!!notes && <Text selectable>{notes}</Text>}
    </Column>
  );
}
