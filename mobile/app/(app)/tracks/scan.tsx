import { useTranslation } from 'react-i18next';
import { TrailScanner } from '../../../src/components/trails/hand-over/trail-scanner';
import { Screen } from '../../../src/components/ui';

export default function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.title')} parent="/tracks">
      <TrailScanner />
    </Screen>
  );
}
