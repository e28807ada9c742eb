import type { Segments, Track } from '@bringsel/core';
import { router } from 'expo-router';
import PawPrint from 'lucide-react-native/icons/paw-print';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { exportTracks } from '../../lib/gpx/export-tracks';
import { useOrganizations, useSession } from '../../lib/session/hooks';
import { PremiumTag } from '../billing/premium-tag';
import { CompareLink } from '../trails/compare-row';
import { workTrail } from '../trails/work-trail';
import { Row, RowGroup } from '../ui';

/** `part` is what has arrived of a track whose end is missing. */
export function TrackActions({ track, mine, part }: { track: Track; mine: boolean; part?: Segments }) {
  const { t } = useTranslation();
  const session = useSession();
  const inTeam = useOrganizations().length > 0;
  const { id, role } = track;
  const isTrail = role === 'runner';
  const mayPassOn = mine && track.status === 'finished' && track.pointCount > 0;
  const handOver = () => router.push(`/tracks/${id}/hand-over`);
  return (
    <RowGroup>
      {mayPassOn && isTrail && <Row icon={QrCode} title={t('handOver.title')} onPress={handOver} />}
      {mayPassOn && isTrail && (
        <Row icon={PawPrint} title={t('trails.work')} onPress={() => workTrail(track)} />
      )}
      {role !== 'drone' && <CompareLink {...(isTrail ? { runnerId: id } : { dogId: id })} />}
      {mayPassOn && !isTrail && inTeam && (
        <Row icon={Send} title={t('handOver.sendTitle')} onPress={handOver} />
      )}
      <Row
        icon={Share}
        title={t(part ? 'gpx.exportPart' : 'gpx.export')}
        tag={<PremiumTag />}
        onPress={() => exportTracks(session, [{ ...track, segments: part }])}
      />
    </RowGroup>
  );
}
