import i18next from 'i18next';
import { confirm } from '../ui';

export const confirmDiscard = () =>
  confirm({
    title: i18next.t('forms.discardTitle'),
    text: i18next.t('forms.discardText'),
    confirmLabel: i18next.t('common.discard'),
    cancelLabel: i18next.t('forms.keepEditing'),
    destructive: true,
  });
