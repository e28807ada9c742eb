import { SHAPE_KINDS, type ShapeKind } from '@bringsel/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { corner, size, space, themedStyles, useTheme } from '../../../theme';
import { Inline, Text, Touchable } from '../../ui';

export const SHAPE_ICONS: Record<ShapeKind, LucideIcon> = {
  areas: Pentagon,
  circles: CircleDot,
  points: MapPin,
  lines: Route,
};

export function ToolTiles({ onChoose }: { onChoose(kind: ShapeKind): void }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <Inline align="stretch">
      {SHAPE_KINDS.map((kind) => {
        const Icon = SHAPE_ICONS[kind];
        return (
          <Touchable
            key={kind}
            aria-label={t(`planner.adding.${kind}`)}
            style={styles.tile}
            onPress={() => onChoose(kind)}
          >
            <Icon size={size.icon} color={color.accent} />
            <Text variant="label" centered>
              {t(`planner.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((color) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.divider,
  },
}));
