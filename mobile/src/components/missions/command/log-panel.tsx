import { pointOfEvent, type LatLon, type Mission } from '@bringsel/core';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogEntry } from '../../../lib/missions/use-log';
import { EmptyView, PagedRows } from '../../ui';
import type { EntryDraft } from '../log/entry-sheet';
import { EventRow } from '../log/event-row';
import { QuickNote } from '../log/quick-note';
import { useCorrection } from '../log/use-correction';

type Props = {
  mission: Mission;
  log: readonly LogEntry[];
  onDraft(draft: EntryDraft): void;
  onShow(at: LatLon): void;
};

export const LogPanel = memo(function LogPanel({ mission, log, onDraft, onShow }: Props) {
  const { t } = useTranslation();
  const correctionOf = useCorrection(mission, onDraft);
  return (
    <>
      {mission.status !== 'closed' && <QuickNote missionId={mission.id} onDraft={onDraft} />}
      {log.length === 0 && (
        <EmptyView icon={ScrollText} title={t('missionLog.empty')} text={t('missionLog.emptyHint')} />
      )}
      <PagedRows items={log}>
        {(entry) => {
          const at = pointOfEvent(entry);
          return (
            <EventRow
              key={entry.id}
              entry={entry}
              onPress={at ? () => onShow(at) : undefined}
              onCorrect={correctionOf(entry)}
            />
          );
        }}
      </PagedRows>
    </>
  );
});
