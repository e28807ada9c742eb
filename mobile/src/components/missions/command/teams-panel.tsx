import type { LatLon } from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useTranslation } from 'react-i18next';
import { EmptyView, PagedRows, Section } from '../../ui';
import { AddAssignments } from '../assignments/add-assignments';
import type { MissionProps } from '../mission-route';
import { useCommands } from '../use-commands';
import { CarrierRows } from './carrier-rows';
import { TeamRow } from './team-row';
import { isTrailOf, type Situation } from './use-situation';

type Props = MissionProps & {
  situation: Situation;
  onSelect(teamId: string): void;
  onShow(at: LatLon): void;
};

/** Silent teams come first, and finished ones last. */
export function TeamsPanel({
  mission,
  deployment,
  situation: { inField, trails, now },
  onSelect,
  onShow,
}: Props) {
  const { t } = useTranslation();
  const commands = useCommands(mission);
  const ordered = sortBy(inField, [
    ({ contact }) => Number(!contact.silent),
    ({ team }) => Number(team.status === 'done'),
  ]);
  const unassigned = trails.filter((trail) => !deployment.teams.some((team) => isTrailOf(team, trail)));
  return (
    <>
      {ordered.length === 0 && !commands && <EmptyView icon={Pentagon} title={t('assignments.empty')} />}
      <PagedRows items={ordered}>
        {(one) => <TeamRow key={one.team.id} {...one} now={now} onSelect={onSelect} />}
      </PagedRows>
      {commands && <AddAssignments mission={mission} deployment={deployment} />}
      {unassigned.length > 0 && (
        <Section title={t('commandMap.others')}>
          <CarrierRows trails={unassigned} dogNames={deployment.dogNames} now={now} onShow={onShow} />
        </Section>
      )}
    </>
  );
}
