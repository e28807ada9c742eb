import type { LatLon } from '@bringsel/core';
import Dog from 'lucide-react-native/icons/dog';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { Trail } from '../../../lib/missions/trail';
import { useNameOf } from '../../../lib/team/use-people';
import { useFormat } from '../../../lib/use-format';
import { Row, RowGroup } from '../../ui';
import { describeFix, minutesSince, OLD_FIX_MS } from './describe-fix';

type Props = {
  trails: readonly Trail[];
  dogNames: Record<string, string>;
  now: number;
  onShow?(at: LatLon): void;
};

/** A row for each phone and tracker. */
export function CarrierRows({ trails, dogNames, now, onShow }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  return (
    <RowGroup>
      {trails.map(({ key, role, userId, dogId, latest }) => (
        <Row
          key={key}
          icon={role === 'dog' ? Dog : User}
          tone={now - latest.t >= OLD_FIX_MS ? 'caution' : 'accent'}
          title={role === 'dog' ? dogNames[dogId ?? ''] || t('common.dog') : nameOf(userId)}
          subtitle={describeFix(minutesSince(latest.t, now), latest.battery, format)}
          onPress={onShow && (() => onShow(latest))}
        />
      ))}
    </RowGroup>
  );
}
