import { holdsAny, toRole, type Session } from '@bringsel/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useActor } from '../../lib/session/hooks';
import { RouteRecord } from '../shell/route-record';

/** Loads the route's session for a screen that only trainers use. Others are led to the session itself. */
export function TrainersSession({ children }: { children(session: Session): ReactNode }) {
  const actor = useActor();
  return (
    <RouteRecord type="session" parent="/sessions">
      {(session) =>
        holdsAny(actor, [toRole(session.orgId, 'trainer')]) ? (
          children(session)
        ) : (
          <Redirect href={`/sessions/${session.id}`} />
        )
      }
    </RouteRecord>
  );
}
