import type { Track } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { confirm } from '../ui';

/** Asks, and then shows a blind trail before it has been worked. That stays on its record. */
export function useRevealTrail() {
  const { t } = useTranslation();
  const { store } = useSession();
  return async ({ id }: Pick<Track, 'id'>) => {
    const sure = await confirm({
      title: t('trails.revealTitle'),
      text: t('trails.revealText'),
      confirmLabel: t('trails.revealConfirm'),
      cancelLabel: t('trails.keepHidden'),
    });
    if (sure) await store.update('track', id, { blind: 'revealedEarly', revealedAt: store.now() });
  };
}
