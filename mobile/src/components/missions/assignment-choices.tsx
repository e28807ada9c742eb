import type { Assignment } from '@bringsel/core';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../lib/db/hooks';
import type { LocalReader } from '../../lib/db/reader';
import { attachTrack } from '../../lib/missions/attach-tracks';
import { useSession } from '../../lib/session/hooks';
import { Row, RowGroup, showToast, Tag } from '../ui';

/** The user's assignments on missions that are open, or that closed while the tracks were recorded. */
async function readChoices(records: LocalReader, userId: string, trackIds: string[]) {
  const tracks = await records.find('track', { id: { in: trackIds } });
  const startedAt = Math.max(...tracks.map((track) => (track.source === 'gpx' ? Infinity : track.date)));
  const links = await records.find('missionTrack', { trackId: { in: trackIds } });
  const missions = (await records.list('mission')).filter(
    ({ closedAt }) => closedAt === null || closedAt > startedAt,
  );
  const assignments = await records.find('assignment', {
    missionId: { in: missions.map(({ id }) => id) },
    memberIds: { has: userId },
  });
  return assignments
    .map((assignment) => ({
      assignment,
      mission: missions.find(({ id }) => id === assignment.missionId)!,
      linked: links.some(({ assignmentId }) => assignmentId === assignment.id),
    }))
    .filter(
      ({ mission }) => !mission.closedAt || tracks.some(({ endedAt }) => (endedAt ?? 0) > mission.createdAt),
    );
}

type Props = { trackIds: string[]; onDone(href?: string): unknown };

/** Offers to add the tracks to one of the user's assignments, if there are any. The caller opens `href`, if given. */
export function AssignmentChoices({ trackIds, onDone }: Props) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const { data: choices = [] } = useLocalQuery({
    topics: ['mission', 'assignment', 'missionTrack'],
    key: ['assignmentChoices', trackIds],
    read: (records) => readChoices(records, userId, trackIds),
  });

  async function addTo(assignment: Assignment) {
    const added = await store.transact(async (transaction) => {
      const links = [];
      for (const track of await transaction.find('track', { id: { in: trackIds } }))
        links.push(await attachTrack(transaction, assignment, track));
      return links;
    });
    showToast(t('assignments.trackAdded'), () =>
      Promise.all(added.map(({ id }) => store.remove('missionTrack', id))),
    );
    onDone();
  }

  if (choices.length === 0) return null;
  return (
    <RowGroup>
      {choices.map(({ assignment, mission, linked }) => (
        <Row
          key={assignment.id}
          icon={Radar}
          tone="signal"
          title={assignment.name}
          subtitle={mission.title}
          trailing={linked && <Tag tone="good" label={t('assignments.linked')} />}
          onPress={() => (linked ? onDone(`/missions/${mission.id}`) : addTo(assignment))}
        />
      ))}
    </RowGroup>
  );
}
