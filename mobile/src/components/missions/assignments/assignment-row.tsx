import type { Assignment } from '@bringsel/core';
import { router } from 'expo-router';
import { joinParts } from '../../../lib/format';
import type { Team } from '../../../lib/missions/deployment';
import { SEARCH_TYPE_ICONS } from '../../training/search-type-icons';
import { Inline, Row } from '../../ui';
import { AssignmentTag } from '../mission-tags';
import { useDescribeTeam } from './use-describe-team';

export const assignmentHref = ({ missionId, id }: Assignment) => `/missions/${missionId}/assignments/${id}`;

export function AssignmentRow({ team }: { team: Team }) {
  const describeTeam = useDescribeTeam();
  return (
    <Row
      icon={SEARCH_TYPE_ICONS[team.searchType]}
      title={team.name}
      subtitle={joinParts(team.callSign, describeTeam(team))}
      onPress={() => router.push(assignmentHref(team))}
    >
      <Inline>
        <AssignmentTag status={team.status} />
      </Inline>
    </Row>
  );
}
