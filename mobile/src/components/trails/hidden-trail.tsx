import type { Track } from '@bringsel/core';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrackSegments } from '../../lib/tracks';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { MapLayout, MapPin, MapView } from '../map';
import { CoordinateLine } from '../places/coordinate-line';
import { Button, Figures, Text } from '../ui';
import { useRevealTrail } from './use-reveal-trail';
import { workTrail } from './work-trail';

/** The same for every trail, so that it tells nothing of the length. */
const START_ZOOM = 16;

type Props = { track: Track; mine: boolean; children: ReactNode };

/** All that a handler may know of a blind trail: where it starts and how old it is. */
export function HiddenTrail({ track, mine, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(10_000);
  const reveal = useRevealTrail();
  // Fetched and not shown, so that the line is here when the trail ends out of reception.
  useTrackSegments(track);
  const { start, startedAt } = track;
  const age = startedAt ? format.duration(Math.max(0, now - startedAt) / 1000) : t('compare.unknown');
  const pin = <MapPin icon={Footprints} tone="accent" caption={t('trails.start')} />;
  return (
    <MapLayout
      label={t('trails.blind')}
      maxShare={0.6}
      map={
        <MapView
          view={start && { center: start, zoom: START_ZOOM }}
          markers={start ? [{ id: 'start', at: start, label: t('trails.start'), view: pin }] : []}
        />
      }
    >
      <Figures
        perRow={2}
        figures={[
          { label: t('compare.trailAge'), value: age },
          ...(track.receivedFrom ? [{ label: t('trackRoles.runner'), value: track.receivedFrom }] : []),
        ]}
      />
      {start && <CoordinateLine at={start} title={t('trails.start')} />}
      <Text variant="compact" tone="muted">
        {t('trails.hiddenHint')}
      </Text>
      {mine && <Button large icon={PawPrint} label={t('trails.work')} onPress={() => workTrail(track)} />}
      {mine && <Button kind="plain" icon={Eye} label={t('trails.reveal')} onPress={() => reveal(track)} />}
      {children}
    </MapLayout>
  );
}
