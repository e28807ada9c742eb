import type { TrackerStatus } from '@bringsel/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import {
  Button,
  Card,
  Column,
  confirm,
  Fold,
  IconButton,
  Inline,
  Loaded,
  Notice,
  Section,
  showToast,
  Text,
} from '../ui';
import { renewSecret, revokeSecret, useNetworkTracker } from './use-network-tracker';

const OSMAND_FIELDS = 'lat={0}&lon={1}&timestamp={2}&hdop={3}&altitude={4}&speed={5}';

function Copyable({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const copy = async () => (await setStringAsync(value)) && showToast(t('common.copied'));
  return (
    <Inline role="group" aria-label={label}>
      <Column gap="hair" grow>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="compact" selectable>
          {value}
        </Text>
      </Column>
      <IconButton icon={Copy} tone="accent" label={t('trackers.copy', { what: label })} onPress={copy} />
    </Inline>
  );
}

function Credentials({ address, hasSecret, secret }: TrackerStatus & { secret?: string | null }) {
  const { t } = useTranslation();
  if (!hasSecret && !secret) return <Notice tone="caution" text={t('trackers.noSecret')} />;
  return (
    <>
      <Card>
        <Copyable label={t('trackers.address')} value={address} />
        {!!secret && <Copyable label={t('trackers.secret')} value={secret} />}
        <Text variant="note" tone="muted">
          {t(secret ? 'trackers.secretHint' : 'trackers.secretHidden')}
        </Text>
      </Card>
      {!!secret && (
        <Fold title={t('trackers.otherSenders')}>
          <Card>
            <Copyable
              label={t('trackers.osmAndAddress')}
              value={`${address}?id=${secret}&${OSMAND_FIELDS}`}
            />
            <Text variant="note" tone="muted">
              {t('trackers.traccarHint')}
            </Text>
          </Card>
        </Fold>
      )}
    </>
  );
}

export function NetworkSetup({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const { status, secret } = useNetworkTracker(trackerId);

  const askAndDo = (step: 'renew' | 'revoke', work: typeof renewSecret) => async () => {
    const question = { title: t(`trackers.${step}Title`), text: t('trackers.endsSecret') };
    if (await confirm({ ...question, confirmLabel: t(`trackers.${step}Confirm`), destructive: true })) {
      await work(session, trackerId);
    }
  };

  return (
    <Section title={t('trackers.setup')}>
      <Loaded query={status}>
        {(known) => (
          <>
            <Credentials {...known} secret={secret} />
            {known.hasSecret ? (
              <Inline wrap justify="center">
                <Button kind="quiet" label={t('trackers.renew')} onPress={askAndDo('renew', renewSecret)} />
                <Button
                  kind="quiet"
                  label={t('trackers.revoke')}
                  onPress={askAndDo('revoke', revokeSecret)}
                />
              </Inline>
            ) : (
              <Button label={t('trackers.renew')} onPress={() => renewSecret(session, trackerId)} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
