import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { reportFault } from '../../lib/crash-reports';
import { askToNotify, mayNotify } from '../../lib/notifications';
import { queryKeys } from '../../lib/query-client';
import { useOrganizations } from '../../lib/session/hooks';
import { Notice } from '../ui';

export const useGetsAlerts = () => useOrganizations().some(({ modules }) => modules.includes('operations'));

/** The first alert is too late to ask. The system asks only until it has an answer; a browser asks only after a press. */
export function useAskToNotifyOnPhones() {
  const getsAlerts = useGetsAlerts();
  useEffect(() => {
    if (getsAlerts && Platform.OS !== 'web') askToNotify().catch(reportFault);
  }, [getsAlerts]);
}

export function NotificationPrompt() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const { data: allowed, refetch } = useQuery({
    queryKey: queryKeys.device('mayNotify'),
    queryFn: mayNotify,
  });

  async function ask() {
    await askToNotify();
    await refetch();
    setAsked(true);
  }

  if (allowed !== false) return null;
  return (
    <Notice
      icon={BellRing}
      text={t(asked ? 'alerts.notificationsBlocked' : 'alerts.notificationsOff')}
      action={asked ? undefined : { label: t('alerts.allowNotifications'), onPress: ask }}
    />
  );
}
