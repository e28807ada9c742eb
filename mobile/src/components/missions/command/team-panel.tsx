import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { CoordinateLine } from '../../places/coordinate-line';
import { Button, Inline, RowGroup } from '../../ui';
import { assignmentHref } from '../assignments/assignment-row';
import { StatusChoices } from '../assignments/status-choices';
import type { EntryDraft } from '../log/entry-sheet';
import { CallButton } from '../personnel/call-button';
import { useCommands } from '../use-commands';
import { CarrierRows } from './carrier-rows';
import { TeamRow } from './team-row';
import { isTrailOf, type Situation, type TeamInField } from './use-situation';

type Props = {
  mission: Mission;
  selected: TeamInField;
  situation: Situation;
  dogNames: Record<string, string>;
  onDraft(draft: EntryDraft): void;
  onBack(): void;
};

/** One team: where it is, how to reach it, and what it has reported by radio. */
export function TeamPanel({
  mission,
  selected,
  situation: { now, trails },
  dogNames,
  onDraft,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const commands = useCommands(mission);
  const { team, contact } = selected;
  const at = contact.radioPosition ?? contact.fix;
  const carriers = trails.filter((trail) => isTrailOf(team, trail));
  return (
    <>
      <Inline justify="space-between">
        <Button kind="quiet" icon={ChevronLeft} label={t('commandMap.allTeams')} onPress={onBack} />
        <Button
          kind="quiet"
          label={t('assignments.open')}
          onPress={() => router.push(assignmentHref(team))}
        />
      </Inline>
      <RowGroup>
        <TeamRow {...selected} now={now} />
      </RowGroup>
      {commands && team.memberIds.length + team.helperNames.length === 0 && (
        <Button
          label={t('assignments.chooseTeam')}
          onPress={() => router.push(`${assignmentHref(team)}/edit`)}
        />
      )}
      {at && <CoordinateLine at={at} title={t('commandMap.lastPosition')} />}
      {commands && <StatusChoices team={team} />}
      {mission.status !== 'closed' && (
        <Button
          kind="plain"
          icon={RadioTower}
          label={t('commandMap.radioPosition')}
          onPress={() => onDraft({ kind: 'radio', assignmentId: team.id })}
        />
      )}
      {carriers.length > 1 && <CarrierRows trails={carriers} dogNames={dogNames} now={now} />}
      {team.memberIds.map((userId) => (
        <CallButton key={userId} userId={userId} />
      ))}
    </>
  );
}
