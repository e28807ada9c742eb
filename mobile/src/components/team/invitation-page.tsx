import type { InvitationPreview } from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { isFinalRefusal } from '../../lib/api/client';
import { useTabTitle } from '../../lib/browser-tab';
import { describeError } from '../../lib/describe-error';
import { useSessionState } from '../../lib/session/state';
import { size } from '../../theme';
import { ConfirmEmailCard } from '../auth/confirm-email-card';
import { BrandMark } from '../shell/brand-mark';
import { CenteredPage } from '../shell/centered-page';
import { Button, Card, Column, EmptyView, Inline, Loaded, Text } from '../ui';
import { enterOrganization } from './enter-organization';
import { PortraitHeader } from './portrait-header';
import { invitationPreview } from './preview-invitation';
import { describeRoles } from './roles';

export function InvitationPage({ code }: { code: string }) {
  const { t } = useTranslation();
  const preview = useQuery(invitationPreview(code));
  useTabTitle(t('recordTypes.invitation'));
  return (
    <CenteredPage>
      <Inline gap="md" justify="center">
        <BrandMark size={size.largeIcon} />
        <Text variant="heading" role="heading" aria-level={1}>
          Bringsel
        </Text>
      </Inline>
      {isFinalRefusal(preview.error) ? (
        <EmptyView
          icon={MailX}
          tone="caution"
          title={t('invitations.unusable')}
          text={describeError(preview.error)}
        />
      ) : (
        <Loaded query={preview}>{(invitation) => <Offer code={code} invitation={invitation} />}</Loaded>
      )}
      <Button
        kind="quiet"
        label={t(preview.isSuccess ? 'invitations.notNow' : 'shell.goHome')}
        onPress={() => router.dismissTo('/')}
      />
    </CenteredPage>
  );
}

function Offer({ code, invitation }: { code: string; invitation: InvitationPreview }) {
  const { t } = useTranslation();
  const account = useSessionState((state) => (state.signedIn && !state.expired ? state.account : null));
  const { organizationName, inviterName, email, roles } = invitation;
  const toWelcome = (step: string) =>
    router.replace({ pathname: '/welcome', params: { step, email, next: `/invite/${code}` } });

  return (
    <>
      <Card gap="section">
        <PortraitHeader
          name={organizationName}
          subtitle={t('invitations.invitesYou', { name: inviterName, roles: describeRoles(roles) })}
        />
        {account ? (
          <Column gap="md">
            <Button
              label={t('invitations.join')}
              onPress={() => enterOrganization('/api/invitations/accept', { code })}
            />
            <Text variant="note" tone="muted" centered>
              {t('invitations.joinHint', { email: account.email })}
            </Text>
          </Column>
        ) : (
          <Column gap="sm">
            <Button label={t('invitations.signUp')} onPress={() => toWelcome('signUp')} />
            <Button kind="plain" label={t('invitations.signIn')} onPress={() => toWelcome('signIn')} />
          </Column>
        )}
      </Card>
      {account && account.email !== email && <ConfirmEmailCard />}
    </>
  );
}
