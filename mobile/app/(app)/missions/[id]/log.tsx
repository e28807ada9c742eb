import { LogScreen } from '../../../../src/components/missions/log/log-screen';
import { MissionRoute } from '../../../../src/components/missions/mission-route';

export default function EventLogScreen() {
  return <MissionRoute>{(loaded) => <LogScreen {...loaded} />}</MissionRoute>;
}
