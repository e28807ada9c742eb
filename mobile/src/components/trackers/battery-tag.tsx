import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../lib/use-format';
import { Tag } from '../ui';

const LOW_PERCENT = 20;

export function BatteryTag({ percent }: { percent: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (percent === null) return null;
  const [label, low] = [format.percent(percent), percent <= LOW_PERCENT];
  return (
    <View accessible role="img" aria-label={t('trackers.battery', { percent: label })}>
      <Tag label={label} tone={low ? 'danger' : 'muted'} icon={low ? BatteryLow : BatteryMedium} />
    </View>
  );
}
