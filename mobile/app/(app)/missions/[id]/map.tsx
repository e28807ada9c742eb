import { CommandScreen } from '../../../../src/components/missions/command/command-screen';
import { MissionRoute } from '../../../../src/components/missions/mission-route';

export default function CommandMapScreen() {
  return (
    <MissionRoute>
      {(loaded) => <CommandScreen {...loaded} parent={`/missions/${loaded.mission.id}`} />}
    </MissionRoute>
  );
}
