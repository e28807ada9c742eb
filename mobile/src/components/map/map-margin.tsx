// What a paper map prints in its margin: scale, credit and position.
import { haversineM, metresPerPoint, visibleBounds, visibleCenter } from '@bringsel/core';
import type { MapInsets, Viewport } from '@bringsel/core';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { METRES_PER_FOOT } from '../../lib/format';
import { creditFor } from '../../lib/maps/coverage';
import type { MapSheet } from '../../lib/maps/style';
import { useFormat } from '../../lib/use-format';
import { corner, floatingShadow, size, space, themedStyles, useTheme } from '../../theme';
import { useCoordinates } from '../places/use-coordinates';
import { Text, Touchable } from '../ui';
import { NO_INSETS } from './map-insets';
import type { MapMarker } from './types';
import type { CameraStore } from './use-camera';

const LONGEST_BAR = 104;
const FEET_PER_MILE = 5_280;
const CROSSHAIR = 'M16 2v10M16 20v10M2 16h10M20 16h10';

/** The largest of 1, 2, 5, 10, 20… that fits. */
function roundDown(value: number) {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}

export function ScaleBar({ camera }: { camera: CameraStore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const scale = useStore(camera, ({ live }) =>
    Number(metresPerPoint(live.center.lat, live.zoom).toPrecision(3)),
  );
  const longest = LONGEST_BAR * scale;
  const unit = format.imperial
    ? METRES_PER_FOOT * (longest < 1_000 * METRES_PER_FOOT ? 1 : FEET_PER_MILE)
    : 1;
  const metres = unit * roundDown(longest / unit);
  return (
    <View
      role="img"
      aria-label={t('maps.scale', { length: format.distance(metres) })}
      style={[styles.plate, styles.scale]}
    >
      <Text variant="tiny" tabular numberOfLines={1}>
        {format.distance(metres)}
      </Text>
      <View style={[styles.bar, { width: metres / scale }]} />
    </View>
  );
}

export const creditInView = (sheets: MapSheet[], viewport: Viewport) =>
  creditFor(sheets, visibleBounds(viewport, NO_INSETS), viewport.zoom);

export function Credit({ sheets, camera }: { sheets: MapSheet[]; camera: CameraStore }) {
  const styles = useStyles();
  const credit = useStore(camera, ({ settled }) => creditInView(sheets, settled));
  if (!credit) return null;
  return (
    <Text variant="tiny" tone="muted" numberOfLines={3} style={[styles.plate, styles.credit]}>
      {credit}
    </Text>
  );
}

type CenterProps = { camera: CameraStore; insets: MapInsets };

/** Gives way to a marker on the very spot, which it would deface. */
export function Crosshair({ camera, insets, markers }: CenterProps & { markers: readonly MapMarker[] }) {
  const { color } = useTheme();
  const styles = useStyles();
  const isMarked = useStore(camera, ({ live }) => {
    const center = visibleCenter(live, insets);
    const reachM = 2 * metresPerPoint(center.lat, live.zoom);
    return markers.some(({ at }) => haversineM(at, center) < reachM);
  });
  if (isMarked) return null;
  return (
    <View style={styles.crosshair} aria-hidden>
      <Svg width={space.xl} height={space.xl}>
        <Path d={CROSSHAIR} stroke={color.card} strokeWidth={4} strokeLinecap="round" />
        <Path d={CROSSHAIR} stroke={color.ink} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

export function CenterCoordinate({ camera, insets }: CenterProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const { write, copy } = useCoordinates();
  const coordinate = useStore(camera, ({ live }) => write(visibleCenter(live, insets)));
  return (
    <Touchable
      aria-label={t('maps.copyCenter', { coordinate })}
      onPress={() => copy(visibleCenter(camera.getState().live, insets))}
      style={styles.coordinate}
    >
      <Text variant="label" tabular style={styles.shrinking}>
        {coordinate}
      </Text>
      <Copy size={size.smallIcon} color={color.accent} />
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  plate: {
    paddingHorizontal: corner.tiny,
    borderRadius: corner.tiny,
    overflow: 'hidden',
    backgroundColor: color.card,
    pointerEvents: 'none',
  },
  scale: { alignItems: 'center', paddingTop: space.hair, paddingBottom: space.xs },
  bar: { height: corner.tiny, borderWidth: 1.5, borderTopWidth: 0, borderColor: color.ink },
  credit: { flexShrink: 1, fontSize: 10 },
  shrinking: { flexShrink: 1 },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  coordinate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
    ...floatingShadow,
  },
}));
