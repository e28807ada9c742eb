import type { Track } from '@bringsel/core';
import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import QrCode from 'lucide-react-native/icons/qr-code';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useRecord, useRecords } from '../../lib/db/hooks';
import { feelSuccess } from '../../lib/haptics';
import { stopRecording } from '../../lib/recording';
import { useOrganizations } from '../../lib/session/hooks';
import { PremiumTag } from '../billing/premium-tag';
import { AssignmentChoices } from '../missions/assignment-choices';
import { SyncTag } from '../sync/sync-tag';
import { TrackRow } from '../tracks/track-row';
import { TrainingChoices } from '../training/training-choices';
import { Button, Inline, Labelled, Row, RowGroup, Sheet, showToast } from '../ui';

const useFinished = create<{ tracks: Track[] }>(() => ({ tracks: [] }));

/** Stops the recording and asks where its tracks belong. */
export async function finishRecording() {
  const tracks = await stopRecording();
  if (tracks.length === 0) return showToast(i18next.t('recording.nothingRecorded'));
  feelSuccess();
  useFinished.setState({ tracks });
}

function leave(href?: string) {
  useFinished.setState({ tracks: [] });
  if (href) router.push(href);
}

export function FinishedSheet() {
  const { t } = useTranslation();
  const { tracks } = useFinished();
  const inTeam = useOrganizations().length > 0;
  const [main] = tracks;
  const trail = useRecord('track', main?.partnerTrackId).data;
  const trackIds = tracks.map(({ id }) => id);
  // Their sync state still changes, and with a network tracker their figures too.
  const { data: stored } = useRecords('track', { where: { id: { in: trackIds } }, orderBy: 'role' });
  // The next account on this device must not see it.
  useEffect(() => leave, []);
  if (!main) return null;
  return (
    <Sheet
      title={t('recording.saved', { count: tracks.length })}
      onClose={() => leave()}
      footer={<Button kind="plain" label={t('recording.decideLater')} onPress={() => leave()} />}
    >
      {stored?.every(({ syncState }) => syncState === 'synced') && (
        <Inline>
          <SyncTag state="synced" />
        </Inline>
      )}
      <RowGroup>
        {(stored ?? tracks).map((track) => (
          <TrackRow key={track.id} underDay track={track} onPress={() => leave(`/tracks/${track.id}`)} />
        ))}
        {trail && (
          <Row
            icon={GitCompareArrows}
            title={t('recording.compare')}
            tag={<PremiumTag />}
            onPress={() => leave(`/compare?runnerId=${trail.id}&dogId=${main.id}`)}
          />
        )}
        {main.role === 'runner' && (
          <Row
            icon={QrCode}
            title={t('recording.handOver')}
            subtitle={t('recording.handOverHint')}
            onPress={() => leave(`/tracks/${main.id}/hand-over`)}
          />
        )}
      </RowGroup>
      <Labelled label={inTeam ? t('recording.belongsTo') : t('gpx.whichTraining', { count: tracks.length })}>
        <AssignmentChoices trackIds={trackIds} onDone={leave} />
        <TrainingChoices
          trackIds={trail ? [trail.id, ...trackIds] : trackIds}
          dogId={main.dogId}
          onDone={leave}
        />
      </Labelled>
    </Sheet>
  );
}
