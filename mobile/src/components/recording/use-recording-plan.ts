import type { TrackRole } from '@bringsel/core';

export const usePlanFor = () => (role: TrackRole, dogId: string | null, name: string) => ({
  role,
  dogId,
  name,
});
