import { useTranslation } from 'react-i18next';
import { downloadsOf } from '../../lib/maps/feature';
import type { StoredMap } from '../../lib/maps/stored-maps';
import { useSession } from '../../lib/session/hooks';
import { confirm } from '../ui';
import { isUnderWay } from './map-state';

/** Asks first, because without reception a map cannot be fetched again. Resolves to whether it is gone. */
export function useDeleteMap(map: StoredMap) {
  const { t } = useTranslation();
  const session = useSession();
  const kind = isUnderWay(map) ? 'cancel' : 'delete';
  const label = t(`offlineMaps.${kind}.action`);
  async function run() {
    const sure = await confirm({
      title: t(`offlineMaps.${kind}.title`, { name: map.name }),
      text: t(`offlineMaps.${kind}.text`),
      confirmLabel: t(`offlineMaps.${kind}.confirm`),
      cancelLabel: t('offlineMaps.keep'),
      destructive: true,
    });
    if (sure) await downloadsOf(session).remove(map.id);
    return sure;
  }
  return { label, run };
}
