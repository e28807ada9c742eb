import { formatCoordinate, pointOfEvent } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../lib/format';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useProfile } from '../../../lib/session/hooks';
import { useNameOf } from '../../../lib/team/use-people';
import { useFormat } from '../../../lib/use-format';
import { windOf } from './event-looks';

/** Puts a log entry into words, for a row, a marker or a report. */
export function useDescribeEvent() {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { coordFormat } = useProfile();
  return (entry: LogEntry) => {
    const { kind, change, subjectName, windFromDeg } = entry;
    const at = pointOfEvent(entry);
    return {
      title: change
        ? t(`missionLog.changes.${change}`, { name: subjectName ?? nameOf(entry.subjectId) })
        : joinParts(t(`missionLog.kinds.${kind}`), subjectName),
      text: entry.text,
      author: nameOf(entry.authorId),
      details: joinParts(
        !!entry.correctsId && t('missionLog.corrects', { time: format.time(entry.happenedAt) }),
        windFromDeg !== null &&
          t('missionLog.windWas', { direction: t(`missionLog.winds.${windOf(windFromDeg)}`) }),
        at && formatCoordinate(at, coordFormat).replaceAll(' ', '\u00a0'),
      ),
    };
  };
}
