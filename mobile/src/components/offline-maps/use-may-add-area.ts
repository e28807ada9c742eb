import { requirePremium } from '../../lib/billing';
import { useAreasElsewhere, useStoredMaps } from '../../lib/maps/hooks';

/** The account's first area is free. For a further one, `ask` opens the paywall unless the user has Premium. */
export function useMayAddArea() {
  const here = useStoredMaps().data?.some(({ area }) => area);
  const isFurther = useAreasElsewhere().areas.length > 0 || !!here;
  return { isFurther, ask: async () => !isFurther || requirePremium('offlineMaps') };
}
