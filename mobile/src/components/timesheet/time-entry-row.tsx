import { memo } from 'react';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { SyncTag } from '../sync/sync-tag';
import { Inline, Row, Text } from '../ui';
import { describeCategory } from './categories';

type Props = {
  entry: Stored<'timeEntry'>;
  /** For the team's timesheet. */
  memberName?: string;
  onPress?(entry: Stored<'timeEntry'>): void;
};

export const TimeEntryRow = memo(function TimeEntryRow({ entry, memberName, onPress }: Props) {
  const format = useFormat();
  const category = describeCategory(entry.category);
  return (
    <Row
      title={memberName ?? category}
      subtitle={joinParts(!!memberName && category, entry.notes)}
      trailing={
        <Text variant="compact" tabular>
          {format.duration(entry.hours * 3600)}
        </Text>
      }
      onPress={onPress && (() => onPress(entry))}
    >
      {entry.syncState !== 'synced' && (
        <Inline>
          <SyncTag state={entry.syncState} />
        </Inline>
      )}
    </Row>
  );
});
