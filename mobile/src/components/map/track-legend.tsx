import { TRACK_ROLES, type TrackRole } from '@bringsel/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { Inline, Text } from '../ui';
import { TRACK_LOOKS, TRACK_WIDTH } from './track-overlays';

/** A piece of the line that the map draws for a role. */
export function TrackSwatch({ role }: { role: TrackRole }) {
  const { tone, dashes } = TRACK_LOOKS[role];
  return (
    <Svg width={size.largeIcon} height={space.sm} aria-hidden>
      <Line
        x1={space.hair}
        x2={size.largeIcon - space.hair}
        y1={space.xs}
        y2={space.xs}
        stroke={useTheme().color[tone]}
        strokeWidth={TRACK_WIDTH}
        strokeLinecap="round"
        strokeDasharray={dashes?.map((length) => length * TRACK_WIDTH)}
      />
    </Svg>
  );
}

/** Goes inside a `MapView`. Roles may repeat, and `children` are further entries. */
export function TrackLegend({ roles, children }: { roles: readonly TrackRole[]; children?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (roles.length === 0 && !children) return null;
  return (
    <Inline wrap role="group" aria-label={t('maps.legend')} style={styles.legend}>
      {TRACK_ROLES.filter((role) => roles.includes(role)).map((role) => (
        <Inline key={role} gap="xs">
          <TrackSwatch role={role} />
          <Text variant="tiny">{t(`trackRoles.${role}`)}</Text>
        </Inline>
      ))}
      {children}
    </Inline>
  );
}

const useStyles = themedStyles((color) => ({
  legend: {
    maxWidth: '100%',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
}));
