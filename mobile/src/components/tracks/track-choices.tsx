import type { Track } from '@bringsel/core';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyView, Loaded, RowGroup, type Loadable } from '../ui';

const ROWS_AT_ONCE = 12;

type Props = {
  query: Loadable<Track[]> & { loadMore?(): unknown };
  renderRow(track: Track): ReactElement;
};

/** The tracks that a sheet offers, a few at a time. */
export function TrackChoices({ query, renderRow }: Props) {
  const { t } = useTranslation();
  const [count, setCount] = useState(ROWS_AT_ONCE);

  function showMore(loadedCount: number) {
    setCount(count + ROWS_AT_ONCE);
    if (count + ROWS_AT_ONCE >= loadedCount) query.loadMore?.();
  }

  return (
    <Loaded query={query}>
      {(tracks) =>
        tracks.length === 0 ? (
          <EmptyView icon={Route} title={t('tracks.noneToChoose')} text={t('tracks.emptyHint')} />
        ) : (
          <>
            <RowGroup>{tracks.slice(0, count).map(renderRow)}</RowGroup>
            {tracks.length > count && (
              <Button kind="quiet" label={t('tracks.showMore')} onPress={() => showMore(tracks.length)} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
