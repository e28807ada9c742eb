import type { Tracker } from '@bringsel/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requirePremium } from '../../lib/billing';
import { useSession } from '../../lib/session/hooks';
import { PremiumTag } from '../billing/premium-tag';
import { Row, RowGroup, showError } from '../ui';
import { ScanSheet } from './scan-sheet';
import { TrackerSheet, type TrackerDraft } from './tracker-sheet';
import { renewSecret } from './use-network-tracker';
import { TRACKER_ICONS, useBluetooth } from './use-trackers';

type Step = 'scan' | TrackerDraft;

export function PairingRows() {
  const { t } = useTranslation();
  const session = useSession();
  const { isSupported } = useBluetooth();
  const [step, setStep] = useState<Step | null>(null);
  const close = () => setStep(null);
  const begin = async (first: Step) => (await requirePremium('trackerInput')) && setStep(first);

  async function open({ id, kind }: Tracker) {
    // The tracker is saved either way, and its screen offers the secret again.
    if (kind === 'network') await renewSecret(session, id).catch(showError);
    router.push(`/settings/trackers/${id}`);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={TRACKER_ICONS.bluetooth}
          tone={isSupported ? 'accent' : 'muted'}
          title={t('trackers.kinds.bluetooth')}
          subtitle={t(isSupported ? 'trackers.bluetoothHint' : 'errors.no_bluetooth')}
          tag={isSupported && <PremiumTag />}
          onPress={isSupported ? () => begin('scan') : undefined}
        />
        <Row
          icon={TRACKER_ICONS.network}
          title={t('trackers.kinds.network')}
          subtitle={t('trackers.networkHint')}
          tag={<PremiumTag />}
          onPress={() => begin({ kind: 'network', name: '' })}
        />
      </RowGroup>
      {step === 'scan' && (
        <ScanSheet
          onClose={close}
          onChoose={({ deviceId, name }) => setStep({ kind: 'bluetooth', deviceId, name: name ?? '' })}
        />
      )}
      {step && step !== 'scan' && <TrackerSheet tracker={step} onClose={close} onSaved={open} />}
    </>
  );
}
