import type { Mission } from '@bringsel/core';
import type { ReactNode } from 'react';
import type { Deployment } from '../../lib/missions/deployment';
import { useDeployment } from '../../lib/missions/use-deployment';
import { RouteRecord } from '../shell/route-record';
import { Loaded, Screen } from '../ui';

export type MissionProps = { mission: Mission; deployment: Deployment };

type Props = { children(loaded: MissionProps): ReactNode };

/** Loads the route's mission with its teams and people. */
export const MissionRoute = ({ children }: Props) => (
  <RouteRecord type="mission" parent="/missions">
    {(mission) => (
      <Deployed key={mission.id} mission={mission}>
        {children}
      </Deployed>
    )}
  </RouteRecord>
);

function Deployed({ mission, children }: Props & { mission: Mission }) {
  const query = useDeployment(mission.id);
  if (query.data) return children({ mission, deployment: query.data });
  return (
    <Screen title={mission.title} parent="/missions">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
