import { useState, type ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { RowGroup } from './RowGroup';

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item, index: number) => ReactElement;
  initialRowCount?: number;
  header?: ReactElement;
}

const PAGE_SIZE = 50;

/** A row group that renders `initialRowCount` of `items`, and a further page on each request. */
export function PagedRows<Item>({
  items,
  renderItem,
  initialRowCount = 5,
  header,
}: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextPageSize = Math.min(items.length - rowCount, PAGE_SIZE);
  return (
    <RowGroup>
      {header}
      {items.slice(0, rowCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
