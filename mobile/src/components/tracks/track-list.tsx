import { TRACK_ROLES, type Track, type Where } from '@bringsel/core';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Route from 'lucide-react-native/icons/route';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useMyDogs } from '../dogs/use-dogs';
import { TrainingViewScreen } from '../shell/training-views';
import { Button, Choices, IconButton, Inline, List } from '../ui';
import { chooseFile } from './import/chosen-file';
import { TrackRow } from './track-row';
import { useMyTracks } from './use-my-tracks';

export function TrackList() {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { data: dogs = [] } = useMyDogs();
  const [chosen, setChosen] = useState('all');
  const filters: { value: string; label: string; where: Where<Track> }[] = [
    { value: 'all', label: t('common.all'), where: {} },
    ...dogs.map(({ id, name }) => ({ value: id, label: name, where: { dogId: id } })),
    ...TRACK_ROLES.map((role) => ({ value: role, label: t(`trackRoles.${role}`), where: { role } })),
  ];
  const filter = filters.find(({ value }) => value === chosen) ?? filters[0]!;
  const tracks = useMyTracks(filter.where);
  const hasNone = filter.value === 'all' && tracks.data?.length === 0;
  const importGpx = () => chooseFile(session);

  return (
    <TrainingViewScreen
      view="tracks"
      actions={<IconButton kind="main" icon={FileUp} label={t('gpx.import')} onPress={importGpx} />}
    >
      <List
        query={tracks}
        headingOf={({ date }) => format.day(date)}
        renderRow={(track) => <TrackRow track={track} underDay />}
        header={
          <>
            <Inline wrap>
              <Button
                kind="plain"
                icon={ScanQrCode}
                label={t('scan.title')}
                style={styles.half}
                onPress={() => router.push('/tracks/scan')}
              />
              <Button
                kind="plain"
                icon={GitCompareArrows}
                label={t('compare.short')}
                style={styles.half}
                onPress={() => router.push('/compare')}
              />
            </Inline>
            {!hasNone && (
              <Choices
                filter
                label={t('tracks.filter')}
                options={filters.map(({ value, label }) => ({ value, label }))}
                value={filter.value}
                onChange={setChosen}
              />
            )}
          </>
        }
        empty={
          hasNone
            ? {
                icon: Route,
                title: t('tracks.empty'),
                text: t('tracks.emptyHint'),
                action: { label: t('gpx.importFirst'), onPress: importGpx },
              }
            : {
                icon: Route,
                title: t('tracks.noneMatch'),
                action: { kind: 'plain', label: t('common.seeAll'), onPress: () => setChosen('all') },
              }
        }
      />
    </TrainingViewScreen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
