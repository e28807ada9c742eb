import type { Track } from '@bringsel/core';
import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import { PremiumTag } from '../billing/premium-tag';
import { Row } from '../ui';

/** Both are ids of tracks. Given one, the comparison suggests the other. */
export function CompareLink(params: { runnerId?: string; dogId?: string }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={GitCompareArrows}
      title={t('compare.title')}
      tag={<PremiumTag />}
      onPress={() => router.push({ pathname: '/compare', params })}
    />
  );
}

/** Shows only if the tracks hold a runner's and that of a dog, or of the handler at the end of its line. */
export function CompareRow({ tracks }: { tracks: readonly Track[] }) {
  const idOf = (wanted: Track['role']) => tracks.find(({ role }) => role === wanted)?.id;
  const [runnerId, dogId] = [idOf('runner'), idOf('dog') ?? idOf('handler')];
  return runnerId && dogId ? <CompareLink runnerId={runnerId} dogId={dogId} /> : null;
}
