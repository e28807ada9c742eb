import { PREMIUM_FEATURES, type PremiumFeature } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { size, useTheme } from '../../theme';
import { Column, Inline, Text } from '../ui';

export const FEATURE_ICONS: Record<PremiumFeature, LucideIcon> = {
  patternEditor: Grid3x3,
  trailCompare: GitCompareArrows,
  trackerInput: RadioTower,
  offlineMaps: HardDriveDownload,
  gpxExport: Share,
};

export function FeatureList({ except }: { except?: PremiumFeature }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted">
        {t(except ? 'billing.alsoIncluded' : 'billing.included')}
      </Text>
      {PREMIUM_FEATURES.filter((feature) => feature !== except).map((feature) => {
        const Icon = FEATURE_ICONS[feature];
        return (
          <Inline key={feature} gap="md">
            <Icon size={size.icon} color={color.accent} />
            <Text variant="compact" grow>
              {t(`billing.features.${feature}.name`)}
            </Text>
          </Inline>
        );
      })}
    </Column>
  );
}
