import { bearingDeg, haversineM, type Tracker } from '@bringsel/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinParts } from '../../lib/format';
import { useRecorderState } from '../../lib/recording';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { useDogNameOf } from '../dogs/use-dogs';
import { BatteryTag } from '../trackers/battery-tag';
import { TRACKER_ICONS } from '../trackers/use-trackers';
import { IconBadge, Row } from '../ui';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const OLD_FIX_S = 30;

/** Where the dog is from here. The arrow goes by the map: north is up. */
export function TrackerBearingRow({ tracker, dogId }: { tracker: Tracker; dogId: string | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(1_000);
  const name = useDogNameOf()(dogId) ?? tracker.name;
  const here = useRecorderState(({ phone }) => phone.fix);
  const { fix, battery, warning } = useRecorderState((state) => state.tracker);
  const link = (warning === 'reconnecting' || warning === 'offline') && t(`recording.warnings.${warning}`);
  const icon = TRACKER_ICONS[tracker.kind];
  if (!fix) return <Row icon={icon} tone="caution" title={name} subtitle={link || t('trackers.waiting')} />;

  const ageS = Math.max(1, (now - fix.t) / 1000);
  const tone = ageS > OLD_FIX_S || link ? 'caution' : 'signal';
  const status = joinParts(t('trackers.fixAge', { age: format.duration(ageS) }), link);
  const trailing = <BatteryTag percent={battery} />;
  if (!here) return <Row icon={icon} tone={tone} title={name} subtitle={status} trailing={trailing} />;

  const bearing = Math.round(bearingDeg(here, fix)) % 360;
  const direction = t(`trackers.compass.${COMPASS[Math.round(bearing / 45) % COMPASS.length]!}`);
  return (
    <Row
      leading={
        <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
          <IconBadge icon={ArrowUp} tone={tone} />
        </View>
      }
      title={joinParts(format.distance(haversineM(here, fix)), `${direction} ${bearing}°`)}
      subtitle={joinParts(name, status)}
      trailing={trailing}
    />
  );
}
