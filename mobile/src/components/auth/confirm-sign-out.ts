import i18next from 'i18next';
import type { AppSession } from '../../lib/session/app-session';
import { hasUnsentWork, signOut } from '../../lib/session/lifecycle';
import { confirm } from '../ui';

export async function confirmSignOut(session: AppSession) {
  const { t } = i18next;
  const text = (await hasUnsentWork(session)) ? t('auth.signOutUnsent') : t('auth.signOutSynced');
  if (await confirm({ title: t('auth.signOutTitle'), text, confirmLabel: t('auth.signOut') }))
    await signOut();
}
