import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../ui';

const FIRST_ROWS = 25;

/** Rows inside a panel that scrolls as a whole, where a recycling list cannot go. */
export function PagedRows<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children(item: Item): ReactElement;
}) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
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
