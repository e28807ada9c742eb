import { MissionForm } from '../../../../src/components/missions/mission-form';
import { MissionRoute } from '../../../../src/components/missions/mission-route';
import { CommandGate } from '../../../../src/components/missions/command-gate';

export default function EditMissionScreen() {
  return (
    <MissionRoute>
      {({ mission }) => (
        <CommandGate mission={mission}>
          <MissionForm orgId={mission.orgId} mission={mission} />
        </CommandGate>
      )}
    </MissionRoute>
  );
}
