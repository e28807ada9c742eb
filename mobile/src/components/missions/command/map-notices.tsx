import RadioOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../lib/team/use-people';
import { LiveNotice } from '../../shell/live-notice';
import { Notice } from '../../ui';
import { MissionNotice } from '../mission-notice';
import type { MissionProps } from '../mission-route';
import { isTrailOf, type Situation } from './use-situation';

/** What must be seen whichever panel is open. */
export function MapNotices({
  mission,
  deployment: { teams, people },
  situation,
}: MissionProps & { situation: Situation }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { inField, trails, now, silenceMin } = situation;
  const outAlone = trails.filter(
    (trail) =>
      trail.role === 'handler' &&
      !teams.some((team) => isTrailOf(team, trail)) &&
      people.some(({ userId, sharing }) => sharing && userId === trail.userId),
  );
  const silent = [
    ...inField.filter(({ contact }) => contact.silent).map(({ team }) => team.callSign || team.name),
    ...outAlone
      .filter(({ latest }) => now - latest.t >= silenceMin * 60_000)
      .map(({ userId }) => nameOf(userId)),
  ];
  return (
    <>
      <LiveNotice />
      <MissionNotice mission={mission} />
      {silent.length > 0 && (
        <Notice
          tone="danger"
          icon={RadioOff}
          title={t('commandMap.silent', { count: silent.length })}
          text={silent.join(', ')}
        />
      )}
    </>
  );
}
