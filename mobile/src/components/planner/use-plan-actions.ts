import { drawingToGpx, EMPTY_DRAWING, MAX_PLAN_NAME_LENGTH, type MapPlan } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { requirePremium } from '../../lib/billing';
import { shareGpx } from '../../lib/gpx';
import { useMapPreferences } from '../../lib/maps/map-preferences';
import { useSession } from '../../lib/session/hooks';
import { showToast } from '../ui';
import { importGpx } from './import-gpx';

export function usePlanActions() {
  const { t } = useTranslation();
  const session = useSession();

  /** Saves a new personal plan and opens it. */
  async function create({ name = '', ...fields }: Partial<MapPlan>) {
    const { id } = await session.store.save('mapPlan', {
      mapId: useMapPreferences.getState().sourceId,
      ...fields,
      id: undefined,
      orgId: null,
      ownerId: session.userId,
      name: name.trim().slice(0, MAX_PLAN_NAME_LENGTH) || t('planner.add'),
    });
    router.push(`/plans/${id}`);
    return id;
  }

  return {
    create,

    async createFromGpx() {
      const imported = await importGpx(EMPTY_DRAWING);
      if (!imported) return;
      const id = await create({ name: imported.name, ...imported.drawing });
      showToast(imported.summary, async () => {
        router.dismissTo('/map');
        await session.store.remove('mapPlan', id);
      });
    },

    async copy(plan: MapPlan) {
      await create({ ...plan, name: t('planner.copyName', { name: plan.name }) });
      showToast(t('planner.copied'));
    },

    async exportGpx(plan: MapPlan) {
      if (await requirePremium('gpxExport')) await shareGpx(plan.name, drawingToGpx(plan));
    },
  };
}
