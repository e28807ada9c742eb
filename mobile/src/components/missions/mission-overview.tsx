import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFieldNews } from '../../lib/missions/use-field-news';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { LiveNotice } from '../shell/live-notice';
import { Column, IconButton, Inline, Row, RowGroup, Screen, Section, Tag, Text } from '../ui';
import { AddAssignments } from './assignments/add-assignments';
import { AssignmentRow } from './assignments/assignment-row';
import { Briefing } from './briefing';
import { CommandActions } from './command/command-actions';
import { CommandSettings } from './command/command-settings';
import { MyPart } from './field/my-part';
import { MissionNotice } from './mission-notice';
import type { MissionProps } from './mission-route';
import { MissionTags } from './mission-tags';
import { describePresence } from './personnel/describe-person';
import { useCommands } from './use-commands';

/** The mission as someone in the field needs it: their own part first, and all else one level down. */
export function MissionOverview(props: MissionProps) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const nameOf = useNameOf();
  const {
    mission,
    deployment: { teams, people },
  } = props;
  const commands = useCommands(mission);
  const isOpen = mission.status !== 'closed';
  const isInField = !commands || teams.some(({ memberIds }) => memberIds.includes(userId));
  const open = (screen: string) => () => router.push(`/missions/${mission.id}/${screen}`);
  const mine = teams.find(({ memberIds, status }) => status !== 'done' && memberIds.includes(userId));
  const openMap = open(mine ? `map?team=${mine.id}` : 'map');
  const silent = useFieldNews().filter(
    ({ kind, missionId }) => kind === 'silent' && missionId === mission.id,
  ).length;
  const searching = teams.filter(({ status }) => status === 'searching').length;

  return (
    <Screen
      title={mission.title}
      parent="/missions"
      actions={isOpen && <IconButton icon={MapIcon} label={t('commandMap.title')} onPress={openMap} />}
    >
      <Column gap="md">
        <Inline wrap>
          <MissionTags mission={mission} />
          <Text variant="note" tone="muted">
            {joinParts(
              t(`searchTypes.${mission.searchType}`),
              t('missions.commandedBy', { name: nameOf(mission.commanderId) }),
            )}
          </Text>
        </Inline>
        {isOpen && <LiveNotice />}
        <MissionNotice mission={mission} />
      </Column>
      {isInField && <MyPart {...props} />}
      <RowGroup>
        {isOpen && (
          <Row
            icon={MapIcon}
            title={t('commandMap.title')}
            subtitle={t('missions.teamsSearching', { count: searching })}
            tag={silent > 0 && <Tag tone="danger" label={t('commandMap.silent', { count: silent })} />}
            onPress={openMap}
          />
        )}
        <Row icon={ScrollText} title={t('missionLog.title')} onPress={open('log')} />
        <Row
          icon={Users}
          title={t('personnel.title')}
          subtitle={describePresence(people)}
          onPress={open('personnel')}
        />
      </RowGroup>
      {commands && (
        <Column gap="sm">
          <CommandActions {...props} />
        </Column>
      )}
      <Briefing mission={mission} />
      {(commands || teams.length > 0) && (
        <Section title={t('assignments.title')}>
          {teams.length > 0 && (
            <RowGroup>
              {teams.map((team) => (
                <AssignmentRow key={team.id} team={team} />
              ))}
            </RowGroup>
          )}
          {commands && <AddAssignments {...props} />}
        </Section>
      )}
      {commands && (
        <Section title={t('missions.command')}>
          <CommandSettings mission={mission} />
        </Section>
      )}
      {!isInField && <MyPart {...props} />}
    </Screen>
  );
}
