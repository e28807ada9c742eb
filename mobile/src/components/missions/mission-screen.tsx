import { useSession } from '../../lib/session/hooks';
import { useWideScreen } from '../ui';
import { CommandScreen } from './command/command-screen';
import { MissionOverview } from './mission-overview';
import type { MissionProps } from './mission-route';
import { useCommands } from './use-commands';

/** A commander at a large screen lands on the map, unless they have an assignment of their own. */
export function MissionScreen(props: MissionProps) {
  const { userId } = useSession();
  const commands = useCommands(props.mission);
  const wide = useWideScreen();
  const searches = props.deployment.teams.some(
    ({ memberIds, status }) => status !== 'done' && memberIds.includes(userId),
  );
  return commands && wide && !searches ? (
    <CommandScreen {...props} parent="/missions" />
  ) : (
    <MissionOverview {...props} />
  );
}
