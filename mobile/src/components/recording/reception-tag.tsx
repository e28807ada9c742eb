import { useTranslation } from 'react-i18next';
import { currentAccuracy } from '../../lib/recording/recording';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { Tag } from '../ui';
import { usePositionPreview } from './position-preview';

const READY_WITHIN_M = 20;
const LOOK_AGAIN_MS = 5_000;

/** Says before Start whether the GPS is ready. */
export function ReceptionTag() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOn, fix, warning } = usePositionPreview();
  const accuracyM = currentAccuracy(fix, useNow(LOOK_AGAIN_MS));
  if (!isOn || warning === 'locationOff') return null;
  if (accuracyM === null) return <Tag tone="caution" label={t('recording.reception.searching')} />;
  const isReady = accuracyM <= READY_WITHIN_M;
  return (
    <Tag
      tone={isReady ? 'good' : 'caution'}
      label={t(`recording.reception.${isReady ? 'ready' : 'weak'}`, { within: format.distance(accuracyM) })}
    />
  );
}
