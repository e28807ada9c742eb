import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../ui';

type Props<Item> = { items: readonly Item[]; first?: number; children(item: Item): ReactElement };

/** Rows inside a panel that scrolls as a whole, where a recycling list cannot go. */
export function PagedRows<Item>({ items, first = 25, children }: Props<Item>) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  if (items.length === 0) return null;
  return (
    <>
      <RowGroup>{items.slice(0, limit).map((item) => children(item))}</RowGroup>
      {items.length > limit && (
        <Button kind="quiet" label={t('planner.showMore')} onPress={() => setLimit(limit * 2)} />
      )}
    </>
  );
}
