import type { Track } from '@bringsel/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Loaded, PagedRows, type Loadable } from '../ui';

type Props = {
  query: Loadable<Track[]> & { loadMore?(): unknown };
  renderRow(track: Track): ReactElement;
};

/** The tracks that a sheet offers. */
export function TrackChoices({ query, renderRow }: Props) {
  const { t } = useTranslation();
  return (
    <Loaded query={query}>
      {(tracks) =>
        tracks.length === 0 ? (
          <EmptyView icon={Route} title={t('tracks.noneToChoose')} text={t('tracks.emptyHint')} />
        ) : (
          <PagedRows items={tracks} loadMore={query.loadMore}>
            {renderRow}
          </PagedRows>
        )
      }
    </Loaded>
  );
}
