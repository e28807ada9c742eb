import { missionSchema, type Mission } from '@bringsel/core';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSweepWidth } from '../../../lib/missions/use-sweep-width';
import { useSession } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { FormSheet, NumberField, useSchemaForm } from '../../forms';
import { SweepWidthSheet } from '../../review/sweep-width-sheet';
import { Row, RowGroup } from '../../ui';

export function MapSettings({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sweepWidthM = useSweepWidth(mission.id);
  const [open, setOpen] = useState<'silence' | 'sweep'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <RowGroup>
        <Row
          icon={Timer}
          title={t('missions.silence')}
          subtitle={format.duration(mission.silenceMin * 60)}
          onPress={() => setOpen('silence')}
        />
        <Row
          icon={MoveHorizontal}
          title={t('recordTypes.missionSweep')}
          subtitle={format.distance(sweepWidthM)}
          onPress={() => setOpen('sweep')}
        />
      </RowGroup>
      {open === 'silence' && <SilenceSheet mission={mission} onClose={close} />}
      {open === 'sweep' && (
        <SweepWidthSheet missionId={mission.id} sweepWidthM={sweepWidthM} onClose={close} />
      )}
    </>
  );
}

const silenceSchema = missionSchema.pick({ silenceMin: true });

function SilenceSheet({ mission, onClose }: { mission: Mission; onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(silenceSchema, mission);
  return (
    <FormSheet
      title={t('commandMap.silentTeams')}
      form={form}
      onSubmit={(values) => store.update('mission', mission.id, values)}
      onClose={onClose}
    >
      <NumberField form={form} name="silenceMin" label={t('missions.silence')} unit="min" />
    </FormSheet>
  );
}
