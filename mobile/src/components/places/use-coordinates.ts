import { formatCoordinate, type LatLon } from '@bringsel/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../lib/session/hooks';
import { showToast } from '../ui';

/** Writes and copies positions in the user's coordinate format. */
export function useCoordinates() {
  const { t } = useTranslation();
  const { coordFormat } = useProfile();
  const write = (at: LatLon) => formatCoordinate(at, coordFormat);
  return {
    write,
    async copy(at: LatLon) {
      await setStringAsync(write(at));
      showToast(t('common.copied'));
    },
  };
}
