import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  CardSegment,
  CheckboxRow,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../config/tokens';
import { EMPTY_FILTER } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useAccountRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { MaterialFilters } from './MaterialFilters';
import { MaterialThumbnail } from './MaterialThumbnail';
import { useAddMaterial } from './useAddMaterial';
import { useMaterialDetails } from './useMaterialDetails';
import { useMaterialSearch } from './useMaterialSearch';

interface MaterialOptionProps {
  material: Material;
  value: boolean;
  onChange: (isChecked: boolean) => void;
}

function MaterialOption({ material, ...checkbox }: MaterialOptionProps): ReactElement {
  return (
    <CheckboxRow
      {...checkbox}
      title={material.title}
      subtitle={useMaterialDetails(material)}
      leading={<MaterialThumbnail material={material} />}
    />
  );
}

interface MaterialPickerSheetProps {
  initialIds: readonly string[];
  /** Called after each change of the selection. */
  onChange: (materialIds: string[]) => unknown;
  onClose: () => void;
}

export function MaterialPickerSheet({
  initialIds,
  onChange,
  onClose,
}: MaterialPickerSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const materials = useAccountRecords('materials');
  const search = useMaterialSearch(materials);
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const changeSelection = (materialIds: string[], isSelected: boolean): void => {
    const otherIds = selectedIds.filter((id) => !materialIds.includes(id));
    const nextIds = isSelected ? [...otherIds, ...materialIds] : otherIds;
    setSelectedIds(nextIds);
    onChange(nextIds);
  };

  const { startAdding, sheetProps } = useAddMaterial((materialIds) => {
    search.updateFilter(EMPTY_FILTER);
    changeSelection(materialIds, true);
  });

  if (sheetProps) return <Sheet {...sheetProps} />;
  return (
    <Sheet
      title={t('lesson.pickerTitle')}
      scroll={false}
      onClose={onClose}
      footer={
        <Stack direction="row" gap="sm" wrap>
          <Button
            variant="add"
            label={t('lesson.newMaterial')}
            onPress={startAdding}
            style={styles.button}
          />
          <Button label={t('common:done')} onPress={onClose} style={styles.button} />
        </Stack>
      }
    >
      {materials?.length === 0 ? (
        <Text color="textSecondary">{t('empty.title')}</Text>
      ) : (
        <>
          <SearchField
            label={t('search')}
            value={search.filter.query}
            onChangeText={(query) => search.updateFilter({ query })}
          />
          <FlatList
            data={search.results}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            style={styles.list}
            ListHeaderComponent={<MaterialFilters {...search} />}
            ListHeaderComponentStyle={styles.filters}
            ListEmptyComponent={
              // FlatList passes `onLayout` to this element, which `Text` does not accept.
              <View>
                <Text color="textSecondary" align="center">
                  {t(materials ? 'noMatches.title' : 'common:loading')}
                </Text>
              </View>
            }
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === search.results.length - 1}>
                <MaterialOption
                  material={item}
                  value={selectedIds.includes(item.id)}
                  onChange={(isChecked) => changeSelection([item.id], isChecked)}
                />
              </CardSegment>
            )}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  // A fixed height keeps the search field still while the number of results changes.
  list: { height: 420, marginTop: -spacing.sm },
  filters: { paddingBottom: spacing.sm },
});
