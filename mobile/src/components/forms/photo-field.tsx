import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickPhoto, type PhotoSource } from '../../lib/photos/pick-photo';
import { useSession } from '../../lib/session/hooks';
import { size } from '../../theme';
import { Chip, Inline, Labelled, Photo } from '../ui';
import { useField, type FieldProps } from './use-field';

export function PhotoField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const session = useSession();
  const { value, onChange, error } = useField(form, name);

  async function pick(source: PhotoSource) {
    const photoUrl = await pickPhoto(session, source);
    if (photoUrl) onChange(photoUrl);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      {!!value && <Photo photoUrl={value} label={label} height={size.hero} />}
      <Inline wrap>
        <Chip icon={Camera} label={t('forms.takePhoto')} onPress={() => pick('camera')} />
        <Chip icon={ImageIcon} label={t('forms.choosePhoto')} onPress={() => pick('library')} />
        {!!value && <Chip icon={X} label={t('common.remove')} onPress={() => onChange(null)} />}
      </Inline>
    </Labelled>
  );
}
