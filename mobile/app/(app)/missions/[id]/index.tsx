import { MissionRoute } from '../../../../src/components/missions/mission-route';
import { MissionScreen } from '../../../../src/components/missions/mission-screen';

export default function OneMissionScreen() {
  return <MissionRoute>{(loaded) => <MissionScreen {...loaded} />}</MissionRoute>;
}
