import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import type { Editor } from './use-editor';

export function HistoryButtons({ history }: Pick<Editor, 'history'>) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon={Undo} label={t('planner.undo')} disabled={!history.canUndo} onPress={history.undo} />
      <IconButton icon={Redo} label={t('planner.redo')} disabled={!history.canRedo} onPress={history.redo} />
    </>
  );
}
