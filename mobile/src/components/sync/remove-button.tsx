import type { RecordKey } from '@bringsel/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { useRemove } from './use-remove';

type Props = RecordKey & { label?: string; message: string; onRemoved(): unknown };

/** Deletes a record at once. A toast says `message` and offers Undo. */
export function RemoveButton({ type, id, label, message, onRemoved }: Props) {
  const { t } = useTranslation();
  const remove = useRemove();
  return (
    <Button
      kind="danger"
      icon={Trash}
      label={label ?? t('common.delete')}
      onPress={() => remove(type, id, message).then(onRemoved)}
    />
  );
}
