import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useOnceArrived } from '../sync/use-once-arrived';
import { TrackRow } from '../tracks/track-row';
import { Loaded, Row, RowGroup, Section } from '../ui';

const LATEST_COUNT = 3;

export function LatestTracks() {
  const { t } = useTranslation();
  const query = useOnceArrived(
    useRecords('track', {
      where: { ownerId: useSession().userId },
      orderBy: 'date',
      descending: true,
      limit: LATEST_COUNT,
    }),
  );
  const openTracks = () => router.navigate('/tracks');
  return (
    <Section
      title={t('home.latestTracks')}
      action={!!query.data?.length && { label: t('home.allTracks'), onPress: openTracks }}
    >
      <Loaded query={query}>
        {(tracks) => (
          <RowGroup>
            {tracks.length === 0 && (
              <Row
                icon={Route}
                title={t('home.noTracks')}
                subtitle={t('home.noTracksHint')}
                onPress={openTracks}
              />
            )}
            {tracks.map((track) => (
              <TrackRow key={track.id} track={track} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
