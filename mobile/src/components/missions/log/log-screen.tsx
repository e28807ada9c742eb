import { EVENT_KINDS, type MissionEvent } from '@bringsel/core';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLog } from '../../../lib/missions/use-log';
import { useFormat } from '../../../lib/use-format';
import { Choices, List, Screen } from '../../ui';
import type { MissionProps } from '../mission-route';
import { EntrySheet, type EntryDraft } from './entry-sheet';
import { EventRow } from './event-row';
import { QuickNote } from './quick-note';
import { useCorrection } from './use-correction';

export function LogScreen({ mission, deployment }: MissionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, refetch } = useLog(mission.id);
  const [kind, setKind] = useState<MissionEvent['kind'] | null>(null);
  const [draft, setDraft] = useState<EntryDraft>();
  const correctionOf = useCorrection(mission, setDraft);
  const kinds = [...EVENT_KINDS, 'status' as const].map((value) => ({
    value,
    label: t(`missionLog.kinds.${value}`),
  }));
  return (
    <Screen
      title={t('missionLog.title')}
      parent={`/missions/${mission.id}`}
      layout="list"
      toolbar={
        <>
          {mission.status !== 'closed' && <QuickNote missionId={mission.id} onDraft={setDraft} />}
          <Choices
            filter
            label={t('missionLog.kind')}
            options={[{ value: null, label: t('common.all') }, ...kinds]}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <List
        query={{ data: data?.filter((entry) => !kind || entry.kind === kind), error, refetch }}
        headingOf={(entry) => format.day(entry.t)}
        renderRow={(entry) => <EventRow entry={entry} onCorrect={correctionOf(entry)} />}
        empty={{ icon: ScrollText, title: t('missionLog.empty'), text: t('missionLog.emptyHint') }}
      />
      {draft && (
        <EntrySheet
          mission={mission}
          deployment={deployment}
          draft={draft}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
