import { pointOfEvent, type LatLon } from '@bringsel/core';
import { partition, sortBy } from 'es-toolkit';
import Dog from 'lucide-react-native/icons/dog';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import User from 'lucide-react-native/icons/user';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import type { Deployment } from '../../../lib/missions/deployment';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useNameOf } from '../../../lib/team/use-people';
import { useFormat } from '../../../lib/use-format';
import { MapPin, type MapMarker } from '../../map';
import { EVENT_LOOKS } from '../log/event-looks';
import { minutesSince, OLD_FIX_MS } from './describe-fix';
import { isTrailOf, type Situation } from './use-situation';

const Pin = memo(MapPin);

const isUrgent = ({ kind }: LogEntry) => kind === 'help' || kind === 'find';

type Handlers = { onTeam(teamId: string): void; onEntry(entry: LogEntry): void };
type Placed = { id: string; at: LatLon & { t: number }; name: string; teamId?: string; silent?: boolean };

/** Teams, their dogs, radio positions, and log entries that have a point. */
export function useLiveMarkers(
  { trails, inField, log, now }: Situation,
  { dogNames, people }: Deployment,
  { onTeam, onEntry }: Handlers,
): MapMarker[] {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();

  /** An old position turns grey and tells its age. */
  function positionMarker(
    { id, at, name, teamId, silent }: Placed,
    look: Pick<ComponentProps<typeof MapPin>, 'icon' | 'tone'>,
  ): MapMarker {
    const isOld = now - at.t >= OLD_FIX_MS;
    const caption = joinParts(isOld && format.duration(minutesSince(at.t, now) * 60), name);
    return {
      id,
      at,
      label: caption,
      view: <Pin icon={look.icon} tone={silent ? 'danger' : isOld ? 'muted' : look.tone} caption={caption} />,
      onPress: teamId ? () => onTeam(teamId) : undefined,
    };
  }

  function entryMarker(entry: LogEntry): MapMarker | [] {
    const at = pointOfEvent(entry);
    if (!at || entry.corrected || (entry.kind === 'radio' && entry.assignmentId)) return [];
    const time = format.time(entry.happenedAt);
    const label = joinParts(t(`missionLog.kinds.${entry.kind}`), time);
    const caption = isUrgent(entry) ? label : time;
    return {
      id: entry.id,
      at,
      label,
      view: <Pin {...EVENT_LOOKS[entry.kind]} caption={caption} />,
      onPress: () => onEntry(entry),
    };
  }

  const carriers = sortBy(trails, [({ role }) => Number(role === 'handler')])
    .filter(({ userId }) => people.find((person) => person.userId === userId)?.presence !== 'gone')
    .map((trail) => {
      const { key: id, latest: at, userId, dogId } = trail;
      const theirs = inField.filter(({ team }) => isTrailOf(team, trail));
      const { team, contact } = theirs.find((one) => one.team.status === 'searching') ?? theirs.at(-1) ?? {};
      if (trail.role === 'dog') {
        const name = dogNames[dogId ?? ''] || t('common.dog');
        return positionMarker({ id, at, name, teamId: team?.id }, { icon: Dog, tone: 'signal' });
      }
      const name = (team?.memberIds[0] === userId && team.callSign) || nameOf(userId);
      return positionMarker(
        { id, at, name, teamId: team?.id, silent: contact?.silent },
        { icon: User, tone: 'accent' },
      );
    });

  const byRadio = inField.flatMap(({ team, contact: { radioPosition: at, silent } }) =>
    at && (team.outSince !== null || team.status !== 'done')
      ? positionMarker(
          { id: `radio ${team.id}`, at, name: team.callSign || team.name, teamId: team.id, silent },
          { icon: RadioTower, tone: 'violet' },
        )
      : [],
  );
  // A team stays where it has found someone or needs help, and its own pin would hide that.
  const [urgent, others] = partition(log, isUrgent);
  return [...others.flatMap(entryMarker), ...carriers, ...byRadio, ...urgent.flatMap(entryMarker)];
}
