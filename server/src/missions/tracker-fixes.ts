import type { Context } from '../context';
import { onTrackerFix } from '../trackers/fix-listeners';
import type { MissionAudiences } from './audiences';
import type { PositionIntake } from './position-intake';

/** A network tracker puts its dog on the map while the handler shares their position, also if their phone has no reception. */
export function passOnTrackerFixes(context: Context, audiences: MissionAudiences, intake: PositionIntake) {
  onTrackerFix(context, async ({ ownerId, dogId, track, fix: { lat, lon, acc, t }, battery }) => {
    const records = context.records.reader();
    for (const { missionId } of await records.find('positionSharing', {
      userId: ownerId,
      since: { lte: t },
    })) {
      // Another of the owner's dogs may be wearing its tracker at home.
      const isOnMission = track
        ? track.role === 'dog'
        : !!dogId && (await records.find('assignment', { missionId, dogId })).length > 0;
      const audience = isOnMission && (await audiences.of(missionId));
      if (!audience) continue;
      await intake.take(audience, ownerId, [
        { lat, lon, acc, t: Math.round(t), role: 'dog', dogId, battery: battery && Math.round(battery) },
      ]);
    }
  });
}
