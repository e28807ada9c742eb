import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { CenteredPage } from '../src/components/shell/centered-page';
import { EmptyView } from '../src/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyView
        icon={SearchX}
        title={t('shell.notFound')}
        action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }}
      />
    </CenteredPage>
  );
}
