import type { Alert } from '@bringsel/core';
import { joinParts } from '../../lib/format';
import { useOrganizations } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';

/** Which team calls, when, and who raised the alert. */
export function useAlertOrigin({ orgId, createdAt, raisedById }: Alert) {
  const organization = useOrganizations().find(({ id }) => id === orgId);
  return joinParts(organization?.name, useFormat().dayAndTime(createdAt), useNameOf()(raisedById));
}
