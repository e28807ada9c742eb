import type { Track } from '@bringsel/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { Tag } from '../ui';

/** How a trail that was handed over blind came to be seen. */
export function BlindTag({ track: { blind, revealedAt }, withTime }: { track: Track; withTime?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (blind === 'worked') return <Tag tone="good" icon={EyeOff} label={t('trails.workedBlind')} />;
  if (blind !== 'revealedEarly') return null;
  const when = withTime && revealedAt !== null && format.dateAndTime(revealedAt);
  return <Tag tone="caution" icon={Eye} label={joinParts(t('trails.revealedEarly'), when)} />;
}
