import { useState, type ReactElement } from 'react';

import { Button, Picker, Row, RowGroup, Sheet } from '../../components';
import type { ClassList } from '../../domain/imports/classList';
import {
  assignColumn,
  findMappingWarning,
  type ColumnMapping,
} from '../../domain/imports/columnMapping';
import { countColumns } from '../../domain/imports/sheet';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';

const EDITABLE_ROLES = ['firstName', 'lastName', 'fullName', 'className'] as const;

interface ColumnsCardProps {
  classList: ClassList;
  onChange: (mapping: ColumnMapping) => void;
}

/** Shows which columns are taken, and lets the user choose others. */
export function ColumnsCard({
  classList: { sheet, mapping },
  onChange,
}: ColumnsCardProps): ReactElement | null {
  const { t } = useTranslation(['imports', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const columnCount = countColumns(sheet.rows);
  if (columnCount < 2) return null;

  const warning = findMappingWarning(mapping);
  const headerRow = sheet.rows[mapping.headerRowIndex];
  const sampleRows = sheet.rows.slice(mapping.headerRowIndex + 1, mapping.headerRowIndex + 4);
  const options = Array.from({ length: columnCount }, (_, index) => ({
    value: index,
    label: headerRow?.[index] || t('columns.numbered', { number: index + 1 }),
    subtitle: joinDetails(...sampleRows.map((row) => row[index])),
  }));
  const summary = EDITABLE_ROLES.flatMap((role) => {
    const option = options.find(({ value }) => value === mapping[role]);
    return option ? `${t(`columns.${role}`)}: ${option.label}` : [];
  });

  return (
    <>
      <RowGroup>
        <Row
          icon={warning ? 'alert-circle-outline' : 'grid-outline'}
          tone={warning ? 'warning' : 'primary'}
          title={t(`columns.${warning ?? 'title'}`)}
          subtitle={summary.join('\n')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <Sheet
        visible={isEditing}
        title={t('columns.title')}
        onClose={() => setIsEditing(false)}
        footer={<Button label={t('common:done')} onPress={() => setIsEditing(false)} />}
      >
        {EDITABLE_ROLES.map((role) => (
          <Picker<number | null>
            key={role}
            label={t(`columns.${role}`)}
            options={[{ value: null, label: t('columns.none') }, ...options]}
            value={mapping[role]}
            onChange={(columnIndex) => onChange(assignColumn(mapping, role, columnIndex))}
          />
        ))}
      </Sheet>
    </>
  );
}
