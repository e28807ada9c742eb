import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useRecall } from '../../../lib/missions/use-log';
import { useSharing } from '../../../lib/missions/use-sharing';
import { useSession } from '../../../lib/session/hooks';
import { PlaceCard } from '../../places/place-card';
import { Notice } from '../../ui';
import { ReportButtons } from '../log/report-buttons';
import type { MissionProps } from '../mission-route';
import { useCommands } from '../use-commands';
import { MyAssignment } from './my-assignment';
import { MyPresence } from './my-presence';
import { SharingNotice } from './sharing-notice';

/** Puts first what the member has to do next: come and check in, start searching, report, or check out. */
export function MyPart({ mission, deployment }: MissionProps) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const commands = useCommands(mission);
  const isSharing = useSharing()?.missionId === mission.id;
  const recalled = !!useRecall(mission.id);
  const me = deployment.people.find((person) => person.userId === userId);
  const presence = <MyPresence mission={mission} me={me} />;
  if (mission.status === 'closed') return !!me?.stays.length && presence;

  const mine = deployment.teams.filter(({ memberIds }) => memberIds.includes(userId));
  const toDo = mine.filter(({ status }) => status !== 'done');
  const hasLeft = me?.presence === 'gone';
  const presenceFirst = toDo.length === 0 || hasLeft || (recalled && me?.presence === 'present');
  const assignments = toDo.map((team) => (
    <MyAssignment key={team.id} mission={mission} team={team} broughtDogId={me?.response?.dogId ?? null} />
  ));
  const report = (commands || me?.presence === 'present' || !presenceFirst) && (
    <ReportButtons key="report" mission={mission} deployment={deployment} />
  );
  return (
    <>
      {presenceFirst && presence}
      {!commands && !me?.stays.length && mine.length === 0 && mission.meetingPoint && (
        <PlaceCard at={mission.meetingPoint} title={t('missions.meetingPoint')} />
      )}
      {!commands && !hasLeft && mine.length === 0 && (
        <Notice icon={Hourglass} title={t('assignments.noneYet')} text={t('assignments.noneYetHint')} />
      )}
      {/* Keyed, so that a half-written entry survives the change of order. */}
      {isSharing ? [report, <SharingNotice key="sharing" />, ...assignments] : [...assignments, report]}
      {!presenceFirst && presence}
    </>
  );
}
