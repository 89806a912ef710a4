import { useDeferredValue, useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  filterMaterials,
  listTags,
  sortMaterials,
  type MaterialFilter,
} from '../../domain/materials';
import type { Material } from '../../domain/records';

export interface MaterialSearch {
  filter: MaterialFilter;
  updateFilter: (patch: Partial<MaterialFilter>) => void;
  knownTags: string[];
  results: Material[];
}

export function useMaterialSearch(materials: readonly Material[] | undefined): MaterialSearch {
  const [chosenFilter, setChosenFilter] = useState(EMPTY_FILTER);
  const sortedMaterials = useMemo(() => sortMaterials(materials ?? []), [materials]);
  const knownTags = useMemo(() => listTags(sortedMaterials), [sortedMaterials]);
  // A chosen tag that no material has any more has no chip left to deselect it with.
  const filter = useMemo(
    () => ({ ...chosenFilter, tags: chosenFilter.tags.filter((tag) => knownTags.includes(tag)) }),
    [chosenFilter, knownTags],
  );
  const deferredFilter = useDeferredValue(filter);
  const results = useMemo(
    () => filterMaterials(sortedMaterials, deferredFilter),
    [sortedMaterials, deferredFilter],
  );
  return {
    filter,
    updateFilter: (patch) => setChosenFilter({ ...filter, ...patch }),
    knownTags,
    results,
  };
}
