import { uniqBy } from 'es-toolkit';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import type { BluetoothState, NearbyTracker } from '../../lib/trackers/bluetooth';
import { Button, Inline, Notice, Row, RowGroup, Sheet, Tag, Text } from '../ui';
import { TRACKER_ICONS, useBluetooth, useTrackers } from './use-trackers';

type Obstacle = Exclude<BluetoothState, 'ready'> | 'failed';

function useScan() {
  const bluetooth = useBluetooth();
  const [found, setFound] = useState<NearbyTracker[]>([]);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  useEffect(() => {
    if (obstacle) return;
    const scanning = new AbortController();
    async function scan() {
      const state = await bluetooth.requestAccess();
      if (state !== 'ready') return setObstacle(state);
      const add = (tracker: NearbyTracker) =>
        setFound((known) => uniqBy([...known, tracker], ({ deviceId }) => deviceId));
      await bluetooth.scan(add, scanning.signal);
    }
    scan().catch(() => setObstacle('failed'));
    return () => scanning.abort();
  }, [bluetooth, obstacle]);

  return { found, obstacle, retry: () => setObstacle(null) };
}

export function ScanSheet({
  onChoose,
  onClose,
}: {
  onChoose(tracker: NearbyTracker): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { data: paired = [] } = useTrackers();
  const { found, obstacle, retry } = useScan();
  return (
    <Sheet title={t('trackers.nearby')} onClose={onClose}>
      {obstacle ? (
        <>
          <Notice tone="caution" icon={BluetoothOff} text={t(`trackers.obstacles.${obstacle}`)} />
          {obstacle === 'denied' && (
            <Button kind="plain" label={t('recording.openSettings')} onPress={() => Linking.openSettings()} />
          )}
          <Button label={t('common.retry')} onPress={retry} />
        </>
      ) : (
        <Inline gap="md">
          <ActivityIndicator aria-label={t('common.loading')} />
          <Text variant="compact" tone="muted" grow>
            {t('trackers.scanning')}
          </Text>
        </Inline>
      )}
      {found.length > 0 && (
        <RowGroup>
          {found.map((tracker) => {
            const known = paired.find(({ deviceId }) => deviceId === tracker.deviceId);
            return (
              <Row
                key={tracker.deviceId}
                icon={TRACKER_ICONS.bluetooth}
                title={known?.name ?? tracker.name ?? t('trackers.unnamed')}
                tag={known && <Tag tone="good" label={t('trackers.paired')} />}
                onPress={known ? undefined : () => onChoose(tracker)}
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
