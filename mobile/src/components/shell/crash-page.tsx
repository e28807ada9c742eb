import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFault } from '../../lib/crash-reports';
import { EmptyView } from '../ui';
import { CenteredPage } from './centered-page';
import { Providers } from './providers';

export function CrashPage({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => reportFault(error), [error]);
  return (
    <Providers>
      <CenteredPage>
        <EmptyView
          icon={CircleAlert}
          tone="danger"
          title={t('shell.crashed')}
          text={t('shell.crashedHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </CenteredPage>
    </Providers>
  );
}
