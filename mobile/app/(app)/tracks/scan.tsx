import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SkeletonRows } from '../../../src/components/ui';

const TrailScanner = lazy(() => import('../../../src/components/trails/hand-over/trail-scanner'));

export default function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.title')} parent="/tracks">
      <Suspense fallback={<SkeletonRows />}>
        <TrailScanner />
      </Suspense>
    </Screen>
  );
}
