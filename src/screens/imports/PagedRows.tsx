import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '../../components';

const PAGE_SIZE = 60;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
}

/** A row group that renders one page at first, since a file can hold thousands of rows. */
export function PagedRows<Item>({ items, renderItem, header }: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation('imports');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {header}
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore', { remaining: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
