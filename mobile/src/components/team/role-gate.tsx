import { holdsAny, toRole, type Module, type Organization, type Role } from '@bringsel/core';
import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useActor } from '../../lib/session/hooks';
import { TeamGate } from '../shell/team-gate';

type Props = { needs: Role; module?: Module; children(organization: Organization): ReactNode };

/** For a screen that takes a role in the active organization. Without it, it leads to the Team screen. */
export function RoleGate({ needs, module, children }: Props) {
  const actor = useActor();
  return (
    <TeamGate module={module}>
      {(organization) =>
        holdsAny(actor, [toRole(organization.id, needs)]) ? (
          <Fragment key={organization.id}>{children(organization)}</Fragment>
        ) : (
          <Redirect href="/team" />
        )
      }
    </TeamGate>
  );
}
