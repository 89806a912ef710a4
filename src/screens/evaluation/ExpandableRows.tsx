import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '../../components';

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

/** A group of rows that starts with the first few and grows on request. */
export function ExpandableRows<Item>({
  items,
  renderItem,
}: ExpandableRowsProps<Item>): ReactElement {
  const { t } = useTranslation('evaluation');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const count = Math.min(items.length - rowCount, PAGE_SIZE);
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderItem)}
      {count > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
