import { TrailCodeReader, type ScanProgress } from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { describeError } from '../../../lib/describe-error';
import { feelSuccess } from '../../../lib/haptics';
import { queryKeys } from '../../../lib/query-client';
import { useSession } from '../../../lib/session/hooks';
import { keepScannedTrail } from '../../../lib/trails/hand-over';
import { prepareQrReader } from '../../../lib/trails/qr-reader';
import { corner, size, themedStyles } from '../../../theme';
import { Button, Column, EmptyView, Loaded, Notice, ProgressBar, Text } from '../../ui';

export function TrailScanner() {
  const { t } = useTranslation();
  const [broken, setBroken] = useState(false);
  const permission = useQuery({
    queryKey: queryKeys.device('camera'),
    queryFn: () => prepareQrReader().then(() => Camera.requestCameraPermissionsAsync()),
    gcTime: 0,
  });
  const retry = () => permission.refetch().then(() => setBroken(false));
  return (
    <Loaded query={permission}>
      {({ granted, canAskAgain }) =>
        granted && !broken ? (
          <Viewfinder onBroken={() => setBroken(true)} />
        ) : (
          <Column gap="none">
            <EmptyView
              icon={CameraOff}
              tone="caution"
              title={t('scan.noCamera')}
              text={t(granted ? 'scan.cameraBroken' : 'errors.camera_denied')}
              action={{ kind: 'plain', label: t('common.retry'), onPress: retry }}
            />
            {!canAskAgain && (
              <Button label={t('recording.openSettings')} onPress={() => Linking.openSettings()} />
            )}
          </Column>
        )
      }
    </Loaded>
  );
}

function Viewfinder({ onBroken }: { onBroken(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const [reader] = useState(() => new TrailCodeReader());
  const [{ progress, error }, setOutcome] = useState<{ progress?: ScanProgress; error?: unknown }>({});
  const saving = useRef(false);

  // On Android `data` is tidied up for display, and `raw` is what the code holds.
  async function read({ raw, data }: BarcodeScanningResult) {
    if (saving.current) return;
    try {
      const scanned = reader.add(raw ?? data);
      setOutcome({ progress: scanned });
      if (!scanned.trail) return;
      saving.current = true;
      const { id } = await keepScannedTrail(session, scanned.trail);
      feelSuccess();
      router.replace(`/tracks/${id}`);
    } catch (failure) {
      saving.current = false;
      setOutcome({ error: failure });
    }
  }

  return (
    <Column>
      <View style={styles.viewfinder}>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={onBroken}
        />
      </View>
      {!!error && <Notice tone="caution" text={describeError(error)} />}
      {progress && <ProgressBar share={progress.read / progress.total} label={t('scan.title')} />}
      <Text variant="compact" tone="muted" centered aria-live="polite">
        {progress ? t('scan.progress', { read: progress.read, total: progress.total }) : t('scan.hint')}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((color) => ({
  viewfinder: {
    alignSelf: 'center',
    aspectRatio: 1,
    width: '100%',
    maxWidth: size.dialog,
    overflow: 'hidden',
    borderRadius: corner.hero,
    backgroundColor: color.tint,
  },
}));
