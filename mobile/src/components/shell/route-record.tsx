import type { RecordType } from '@bringsel/core';
import { useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { useFirstSyncPending } from '../../lib/sync/hooks';
import { Loaded, Screen, SkeletonRows } from '../ui';

type Props<Type extends RecordType> = { type: Type; parent: Href; children(record: Stored<Type>): ReactNode };

/** Loads the record in the route's `id` for a screen. Until then, and if it is gone, it is a screen itself. */
export function RouteRecord<Type extends RecordType>({ type, parent, children }: Props<Type>) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecord(type, id);
  const mayStillArrive = useFirstSyncPending();
  if (query.data) return children(query.data as Stored<Type>);
  return (
    <Screen title={t(`recordTypes.${type as RecordType}`)} parent={parent}>
      {mayStillArrive ? <SkeletonRows /> : <Loaded query={query}>{() => null}</Loaded>}
    </Screen>
  );
}
