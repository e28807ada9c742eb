import type { OfflineArea } from '@bringsel/core';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { downloadArea } from '../../lib/maps/actions';
import { areaPath } from '../../lib/maps/downloads';
import { useAreasElsewhere } from '../../lib/maps/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { confirm, IconButton, Inline, Row, RowGroup, Section } from '../ui';

/** Areas that were chosen on another device, or here before signing out. */
export function AreasElsewhere() {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { areas, refetch } = useAreasElsewhere();
  if (areas.length === 0) return null;

  async function forget({ id, name }: OfflineArea) {
    const question = { title: t('offlineMaps.forgetTitle', { name }), text: t('offlineMaps.forgetText') };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    await session.api.delete(areaPath(id));
    await refetch();
  }

  return (
    <Section title={t('offlineMaps.elsewhere')}>
      <RowGroup>
        {areas.map((area) => (
          <Row
            key={area.id}
            icon={Cloud}
            tone="muted"
            title={area.name}
            subtitle={format.bytes(area.sizeBytes)}
            action={
              <Inline gap="none">
                <IconButton
                  icon={Trash}
                  tone="muted"
                  label={t('offlineMaps.forget', { name: area.name })}
                  onPress={() => forget(area)}
                />
                <IconButton
                  icon={Download}
                  tone="accent"
                  label={t('offlineMaps.downloadHere', { name: area.name })}
                  onPress={() => downloadArea(session, area)}
                />
              </Inline>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
