import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { RowGroup } from './row-group';

type Props<Item> = {
  items: readonly Item[];
  first?: number;
  loadMore?(): unknown;
  children(item: Item, index: number): ReactElement;
};

/** Rows inside a sheet or panel that scrolls as a whole, where a recycling list cannot go. */
export function PagedRows<Item>({ items, first = 25, loadMore, children }: Props<Item>) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);

  function showMore() {
    setLimit(limit * 2);
    if (limit * 2 >= items.length) loadMore?.();
  }

  if (items.length === 0) return null;
  return (
    <>
      <RowGroup>{items.slice(0, limit).map(children)}</RowGroup>
      {items.length > limit && <Button kind="quiet" label={t('common.showMore')} onPress={showMore} />}
    </>
  );
}
