import type { Pattern } from '@bringsel/core';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Rows from 'lucide-react-native/icons/rows-4';
import { useTranslation } from 'react-i18next';
import { requirePremium } from '../../lib/billing';
import { PremiumTag } from '../billing/premium-tag';
import { Row } from '../ui';
import { describePattern } from './describe-shapes';

/** The one way into the pattern editor, which needs Premium. */
export function PatternRow({ pattern, onOpen }: { pattern: Pattern | null; onOpen(): void }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={pattern?.kind === 'grid' ? Grid : Rows}
      title={t(pattern ? 'pattern.title' : 'pattern.add')}
      subtitle={pattern && describePattern(pattern)}
      tag={<PremiumTag />}
      onPress={async () => (await requirePremium('patternEditor')) && onOpen()}
    />
  );
}
