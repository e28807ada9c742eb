import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../ui';

const ROWS_AT_ONCE = 12;

type Props<Item> = {
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactElement;
  loadMore?(): unknown;
};

/** Rows for a sheet or panel, a few at a time. */
export function GrowingRows<Item>({ items, renderRow, loadMore }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(ROWS_AT_ONCE);

  function showMore() {
    setCount(count * 2);
    if (count * 2 >= items.length) loadMore?.();
  }

  return (
    <>
      <RowGroup>{items.slice(0, count).map(renderRow)}</RowGroup>
      {items.length > count && <Button kind="quiet" label={t('tracks.showMore')} onPress={showMore} />}
    </>
  );
}
