import { useEffect } from 'react';
import { Platform } from 'react-native';
import { reportFault } from '../../lib/crash-reports';
import { askToNotify } from '../../lib/notifications';
import { useOrganizations } from '../../lib/session/hooks';

export const useGetsAlerts = () => useOrganizations().some(({ modules }) => modules.includes('operations'));

/** The first alert is too late to ask. A phone asks only until it has an answer; a browser asks only after a press. */
export function useAskToNotifyOnPhones() {
  const getsAlerts = useGetsAlerts();
  useEffect(() => {
    if (getsAlerts && Platform.OS !== 'web') askToNotify().catch(reportFault);
  }, [getsAlerts]);
}
