import type { Track } from '@bringsel/core';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../lib/describe-error';
import { useSession } from '../../../lib/session/hooks';
import { Card, EmptyView, Notice, ProgressBar, Screen, Text } from '../../ui';
import { chooseFile, forgetFile, useChosenFile } from './chosen-file';
import { ImportDone } from './import-done';
import { ImportPreview } from './import-preview';

export function GpxImport() {
  const { t } = useTranslation();
  const session = useSession();
  const file = useChosenFile();
  const [imported, setImported] = useState<Track[]>();
  useEffect(() => forgetFile, []);

  if (imported) return <ImportDone tracks={imported} />;
  if (file.step === 'read') return <ImportPreview file={file} onImported={setImported} />;
  return (
    <Screen title={t('gpx.import')} parent="/tracks">
      {file.step === 'failed' && (
        <Notice tone="danger" title={t('gpx.failed')} text={describeError(file.error)} />
      )}
      {file.step === 'reading' ? (
        <Card>
          <Text variant="strong">{t('gpx.reading')}</Text>
          <ProgressBar share={file.share} label={t('gpx.reading')} />
        </Card>
      ) : (
        <EmptyView
          icon={FileUp}
          title={t('gpx.chooseTitle')}
          text={t('gpx.chooseHint')}
          action={{ label: t('gpx.choose'), onPress: () => chooseFile(session) }}
        />
      )}
    </Screen>
  );
}
