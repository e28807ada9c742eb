import { router } from 'expo-router';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { useDogNameOf } from '../../../../src/components/dogs/use-dogs';
import { SyncTag } from '../../../../src/components/sync/sync-tag';
import { PairingRows } from '../../../../src/components/trackers/pairing-rows';
import { TRACKER_ICONS, useTrackers } from '../../../../src/components/trackers/use-trackers';
import { EmptyView, Loaded, Row, RowGroup, Screen, Section, Text } from '../../../../src/components/ui';
import { joinParts } from '../../../../src/lib/format';

export default function TrackersScreen() {
  const { t } = useTranslation();
  const dogNameOf = useDogNameOf();
  return (
    <Screen title={t('trackers.title')} parent="/settings">
      <Loaded query={useTrackers()}>
        {(trackers) =>
          trackers.length === 0 ? (
            <EmptyView icon={SatelliteDish} title={t('trackers.none')} text={t('trackers.noneHint')} />
          ) : (
            <RowGroup>
              {trackers.map(({ id, name, kind, dogId, syncState }) => (
                <Row
                  key={id}
                  icon={TRACKER_ICONS[kind]}
                  title={name}
                  subtitle={joinParts(t(`trackers.links.${kind}`), dogNameOf(dogId))}
                  tag={<SyncTag quiet state={syncState} />}
                  onPress={() => router.push(`/settings/trackers/${id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <Section title={t('trackers.pairTitle')}>
        <PairingRows />
        <Text variant="note" tone="muted">
          {t('trackers.closedSystems')}
        </Text>
      </Section>
    </Screen>
  );
}
