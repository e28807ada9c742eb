import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement, usePremium } from '../../lib/billing/hooks';
import { useAccount, useProfile } from '../../lib/session/hooks';
import { size } from '../../theme';
import { Avatar, Row, RowGroup, Section, Tag } from '../ui';
import { EmailSheet } from './email-sheet';
import { PasswordSheet } from './password-sheet';
import { ProfileSheet } from './profile-sheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { displayName, phone } = useProfile();
  const { email, emailConfirmed, hasPassword } = useAccount();
  const premium = usePremium();
  const overdue = useEntitlement().data?.renewal === 'overdue';
  const [sheet, setSheet] = useState<'profile' | 'email' | 'password' | null>(null);
  const close = () => setSheet(null);

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={displayName} diameter={size.thumbnail} />}
          title={displayName}
          subtitle={phone || t('settings.addPhone')}
          onPress={() => setSheet('profile')}
        />
      </RowGroup>
      <Section title={t('settings.account')}>
        <RowGroup>
          <Row
            icon={Mail}
            title={t('auth.email')}
            subtitle={email}
            tag={!emailConfirmed && <Tag tone="caution" label={t('settings.unconfirmed')} />}
            onPress={() => setSheet('email')}
          />
          <Row
            icon={KeyRound}
            title={t('auth.password')}
            subtitle={hasPassword ? null : t('settings.noPassword')}
            onPress={() => setSheet('password')}
          />
          <Row
            icon={MonitorSmartphone}
            title={t('settings.devices.title')}
            onPress={() => router.push('/settings/devices')}
          />
          <Row
            icon={Sparkles}
            title={t('billing.subscription')}
            subtitle={t(premium ? 'billing.premium' : 'billing.free')}
            tag={overdue && <Tag tone="caution" label={t('settings.paymentDue')} />}
            onPress={() => router.push('/settings/subscription')}
          />
        </RowGroup>
      </Section>
      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'email' && <EmailSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </>
  );
}
