import type { Mission } from '@bringsel/core';
import { useHasRole } from '../../lib/session/hooks';

/** Whether the user may direct the mission. Every commander of its organization may, until it is closed. */
export const useCommands = ({ orgId, status }: Mission) =>
  useHasRole(orgId, 'commander', 'operations') && status !== 'closed';
