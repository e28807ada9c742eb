import { signedInDeviceSchema } from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '../../../src/components/settings/device-row';
import { Loaded, RowGroup, Screen, Text } from '../../../src/components/ui';
import { queryKeys } from '../../../src/lib/query-client';
import { useSession } from '../../../src/lib/session/hooks';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { api } = useSession();
  const query = useQuery({
    queryKey: queryKeys.server('signedInDevices'),
    queryFn: async () => signedInDeviceSchema.array().parse((await api.get('/api/account/devices')).data),
  });
  return (
    <Screen title={t('settings.devices.title')} parent="/settings">
      <Loaded query={query}>
        {(devices) => (
          <RowGroup>
            {orderBy(devices, ['current'], ['desc']).map((device) => (
              <DeviceRow key={device.id} device={device} onSignedOut={() => query.refetch()} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Text variant="note" tone="muted">
        {t('settings.devices.hint')}
      </Text>
    </Screen>
  );
}
