import { hasGarbledNames, type Track } from '@bringsel/core';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore, type StoreApi } from 'zustand';
import { importTracks, type TrackToImport } from '../../../lib/gpx/import-tracks';
import { useSession } from '../../../lib/session/hooks';
import { Button, Card, List, Notice, ProgressBar, Screen, ToggleRow } from '../../ui';
import type { ReadFile } from './chosen-file';
import { ImportRow } from './import-row';

export function ImportPreview({ file, onImported }: { file: ReadFile; onImported(tracks: Track[]): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { name, waypoints, unreadablePoints } = file.gpx;
  const [tracks, setTracks] = useState(file.tracks);
  const [withWaypoints, setWithWaypoints] = useState(true);
  // Only the bar follows it, so the list is not drawn again at each step.
  const [progress] = useState(() => createStore<number | null>(() => null));
  const wanted = tracks.filter((track) => track.wanted);
  const flaws = [
    unreadablePoints > 0 && t('gpx.unreadable', { count: unreadablePoints }),
    hasGarbledNames(file.gpx) && t('gpx.garbled'),
  ].filter(Boolean);

  const change = (id: string, changes: Partial<TrackToImport>) =>
    setTracks((all) => all.map((track) => (track.id === id ? { ...track, ...changes } : track)));

  const save = () =>
    importTracks(session, wanted, withWaypoints ? waypoints : [], progress.setState)
      .then(onImported)
      .finally(() => progress.setState(null));

  return (
    <Screen
      title={t('gpx.import')}
      parent="/tracks"
      layout="list"
      footer={
        <>
          <SavingBar progress={progress} />
          <Button
            label={t('gpx.importCount', { count: wanted.length })}
            disabled={wanted.length === 0}
            onPress={save}
          />
        </>
      }
    >
      <List
        query={{ data: tracks, error: null, refetch() {} }}
        headingOf={() => name}
        renderRow={(track) => <ImportRow track={track} onChange={(changes) => change(track.id, changes)} />}
        empty={{ icon: Route, title: t('errors.gpx_no_track') }}
        header={flaws.length > 0 && <Notice tone="caution" text={flaws.join(' ')} />}
        footer={
          waypoints.length > 0 && (
            <Card flush>
              <ToggleRow
                title={t('gpx.withWaypoints', { count: waypoints.length })}
                value={withWaypoints}
                onChange={setWithWaypoints}
              />
            </Card>
          )
        }
      />
    </Screen>
  );
}

function SavingBar({ progress }: { progress: StoreApi<number | null> }) {
  const { t } = useTranslation();
  const share = useStore(progress);
  return share !== null && <ProgressBar share={share} label={t('gpx.saving')} />;
}
