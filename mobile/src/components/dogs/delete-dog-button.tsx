import { deletionEffects, type Dog } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { Button, confirm, goBack, showToast } from '../ui';

export function DeleteDogButton({ dog: { id, name, retired } }: { dog: Dog }) {
  const { t } = useTranslation();
  const { store } = useSession();

  async function askAndDelete() {
    const effects = await deletionEffects({ type: 'dog', id }, store);
    const retire = {
      label: t('dogs.retireInstead'),
      onPress: () => store.update('dog', id, { retired: true }),
    };
    const agreed = await confirm({
      title: t('dogs.deleteTitle', { name }),
      text: t('dogs.deleteText', { count: effects.filter(({ after }) => !after).length }),
      confirmLabel: t('common.delete'),
      destructive: true,
      alternative: retired ? undefined : retire,
    });
    if (!agreed) return;
    await store.remove('dog', id);
    goBack('/dogs');
    showToast(t('dogs.deleted', { name }));
  }

  return <Button kind="danger" icon={Trash} label={t('dogs.delete')} onPress={askAndDelete} />;
}
