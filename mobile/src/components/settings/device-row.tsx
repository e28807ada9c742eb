import type { SignedInDevice } from '@bringsel/core';
import Laptop from 'lucide-react-native/icons/laptop';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { confirm, IconButton, Row, Tag } from '../ui';

export function DeviceRow({ device, onSignedOut }: { device: SignedInDevice; onSignedOut(): unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useSession();
  const { id, createdAt, lastUsedAt, current } = device;
  const name = device.deviceName || t('settings.devices.unnamed');

  async function signOut() {
    const sure = await confirm({
      title: t('settings.devices.signOutTitle', { name }),
      text: t('settings.devices.signOutText'),
      confirmLabel: t('auth.signOut'),
    });
    if (!sure) return;
    await api.delete(`/api/account/devices/${id}`);
    await onSignedOut();
  }

  const since = t('settings.devices.since', { date: format.date(createdAt) });
  return (
    <Row
      icon={/ios|ipad|android/i.test(name) ? Smartphone : Laptop}
      title={name}
      subtitle={
        current ? since : `${since}\n${t('settings.devices.lastUsed', { day: format.day(lastUsedAt) })}`
      }
      tag={current && <Tag tone="good" label={t('settings.devices.current')} />}
      action={
        !current && (
          <IconButton icon={LogOut} label={t('settings.devices.signOut', { name })} onPress={signOut} />
        )
      }
    />
  );
}
