import { useState } from 'react';

import type { Action } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

interface RecentItems<Item> {
  visibleItems: readonly Item[];
  /** Null when every item is visible. */
  showAllAction: Action | null;
}

/** Shows the first `recentCount` of `items` and all that are pinned, until the rest is requested. */
export function useRecentItems<Item>(
  items: readonly Item[],
  recentCount: number,
  isPinned: (item: Item) => boolean,
): RecentItems<Item> {
  const { t } = useTranslation('students');
  const [showsAll, setShowsAll] = useState(false);
  const visibleItems = items.filter(
    (item, index) => showsAll || index < recentCount || isPinned(item),
  );
  return {
    visibleItems,
    showAllAction:
      visibleItems.length < items.length
        ? { label: t('showAll', { count: items.length }), onPress: () => setShowsAll(true) }
        : null,
  };
}
