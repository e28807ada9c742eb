import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadData } from '../../lib/account/download-data';
import { useSession } from '../../lib/session/hooks';
import { hasUnsentWork } from '../../lib/session/lifecycle';
import { useFormat } from '../../lib/use-format';
import { confirm, Row } from '../ui';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const [bytes, setBytes] = useState<number | null>(null);

  const goesOnWithoutUnsent = () =>
    confirm({
      title: t('settings.download.unsentTitle'),
      text: t('settings.download.unsentText'),
      confirmLabel: t('settings.download.anyway'),
    });

  async function download() {
    setBytes(0);
    try {
      await session.sync.syncNow();
      if (!(await hasUnsentWork(session)) || (await goesOnWithoutUnsent()))
        await downloadData(session, setBytes);
    } finally {
      setBytes(null);
    }
  }

  return (
    <Row
      icon={Download}
      title={t('settings.download.title')}
      subtitle={
        bytes === null
          ? t('settings.download.hint')
          : t('settings.download.progress', { size: format.bytes(bytes) })
      }
      onPress={download}
    />
  );
}
