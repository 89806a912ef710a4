import type { ReactElement } from 'react';

import { Box, ChoiceChips, MultiChoiceChips, type Option } from '../../components';
import { MATERIAL_TYPES, type MaterialType } from '../../domain/records/material';
import { useTranslation } from '../../i18n/useTranslation';
import type { MaterialSearch } from './useMaterialSearch';

export function MaterialFilters({ filter, updateFilter, knownTags }: MaterialSearch): ReactElement {
  const { t } = useTranslation('library');
  const typeOptions: Option<MaterialType | null>[] = [
    { value: null, label: t('allTypes') },
    ...MATERIAL_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) })),
  ];
  return (
    <Box>
      <ChoiceChips
        hideLabel
        singleLine
        label={t('type')}
        options={typeOptions}
        value={filter.type}
        onChange={(type) => updateFilter({ type })}
      />
      {knownTags.length > 0 && (
        <MultiChoiceChips
          hideLabel
          singleLine
          label={t('tags')}
          options={knownTags.map((tag) => ({ value: tag, label: tag, icon: 'pricetag-outline' }))}
          value={filter.tags}
          onChange={(tags) => updateFilter({ tags })}
        />
      )}
    </Box>
  );
}
