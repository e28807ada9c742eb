import { CommandScreen } from '../../../../src/components/missions/command/command-screen';
import { MissionRoute } from '../../../../src/components/missions/mission-route';
import { MissionReview } from '../../../../src/components/review/mission-review';

/** After the closing, last positions matter only if someone is not back. */
export default function CommandMapScreen() {
  return (
    <MissionRoute>
      {({ mission, deployment }) =>
        mission.status === 'closed' && deployment.people.every(({ presence }) => presence !== 'present') ? (
          <MissionReview mission={mission} />
        ) : (
          <CommandScreen mission={mission} deployment={deployment} parent={`/missions/${mission.id}`} />
        )
      }
    </MissionRoute>
  );
}
