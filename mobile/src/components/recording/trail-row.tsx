import { isHiddenTrail, type Track } from '@bringsel/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { ROLE_ICONS } from '../tracks/role-icons';
import { Row } from '../ui';

const AGE_IN_HOURS_UP_TO_MS = 96 * 3_600_000;

/** The trail that is being worked, with nothing that tells where it leads. */
export function TrailRow({ trail, action }: { trail: Track; action: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const hidden = isHiddenTrail(trail);
  const ageOf = (laidAt: number) =>
    now - laidAt > AGE_IN_HOURS_UP_TO_MS
      ? t('trails.laid', { when: format.fromNow(laidAt) })
      : t('recording.trailAge', { age: format.duration(Math.max(0, now - laidAt) / 1000) });
  return (
    <Row
      icon={hidden ? EyeOff : ROLE_ICONS.runner}
      title={trail.name}
      subtitle={joinParts(
        trail.startedAt !== null && ageOf(trail.startedAt),
        hidden && t('recording.trailHidden'),
      )}
      action={action}
    />
  );
}
