import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardList,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  Sheet,
  Skeleton,
  Stack,
} from '../../components';
import { HeaderSearchButton } from '../../components/StudentSearchButton';
import { spacing } from '../../config/tokens';
import { EMPTY_FILTER } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useAccountRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { EditMaterialSheet } from './EditMaterialSheet';
import { ImageSheet } from './ImageSheet';
import { LibraryItem } from './LibraryItem';
import { LibrarySummary } from './LibrarySummary';
import { MaterialFilters } from './MaterialFilters';
import { useAddMaterial } from './useAddMaterial';
import { useMaterialSearch } from './useMaterialSearch';
import { useOpenMaterial } from './useOpenMaterial';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const materials = useAccountRecords('materials');
  const search = useMaterialSearch(materials);
  const { filter, updateFilter, knownTags, results } = search;
  const clearFilter = (): void => updateFilter(EMPTY_FILTER);
  // A filter would hide what was just added.
  const { startAdding, sheetProps } = useAddMaterial(clearFilter);
  const { openMaterial, openedImage } = useOpenMaterial();
  const [editedMaterial, setEditedMaterial] = useState<Material | null>(null);
  const addAction = { icon: 'add', label: t('addMaterial'), onPress: startAdding } as const;
  const hasMaterials = materials !== undefined && materials.length > 0;

  return (
    <Screen
      title={t('title')}
      leading={<HeaderSearchButton />}
      action={hasMaterials && <IconButton tinted {...addAction} />}
      scroll={!hasMaterials}
      padded={!hasMaterials}
      toolbar={
        hasMaterials && (
          <SearchField
            label={t('search')}
            value={filter.query}
            onChangeText={(query) => updateFilter({ query })}
            containerStyle={styles.search}
          />
        )
      }
    >
      {materials === undefined && <Skeleton rowCount={5} />}
      {materials?.length === 0 && (
        <EmptyState
          icon="library-outline"
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={addAction}
        />
      )}
      {hasMaterials && (
        <CardList
          data={results}
          ItemSeparatorComponent={null}
          ListHeaderComponentStyle={styles.filters}
          ListHeaderComponent={
            <Stack gap="sm">
              <MaterialFilters {...search} />
              {results.length > 0 && <LibrarySummary materials={results} />}
            </Stack>
          }
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('noMatches.title')}
              hint={t('noMatches.hint')}
              secondaryAction={{ label: t('noMatches.reset'), onPress: clearFilter }}
            />
          }
          renderItem={({ item, index }) => (
            <LibraryItem
              material={item}
              isFirst={index === 0}
              isLast={index === results.length - 1}
              onOpen={openMaterial}
              onEdit={setEditedMaterial}
            />
          )}
        />
      )}
      {sheetProps && <Sheet {...sheetProps} />}
      {openedImage && <ImageSheet {...openedImage} />}
      {editedMaterial && (
        <EditMaterialSheet
          material={editedMaterial}
          knownTags={knownTags}
          onClose={() => setEditedMaterial(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  filters: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
