import { useState, type ReactElement } from 'react';

import {
  Button,
  CheckboxRow,
  ChoiceChips,
  DateField,
  IconButton,
  Sheet,
  TextField,
} from '../../components';
import { ASSESSMENT_TYPES } from '../../domain/grading/scales';
import { parseWeight, type GradeColumn } from '../../domain/imports/gradeSheet';
import { useDraftState } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface GradeColumnProps {
  column: GradeColumn;
  onChange: (column: GradeColumn) => void;
}

export function GradeColumnRow({ column, onChange }: GradeColumnProps): ReactElement {
  const { t } = useTranslation(['imports', 'grades']);
  const { formatDate, formatNumber } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const title = column.title || t('columns.numbered', { number: column.columnIndex + 1 });
  const details = [
    t(`grades:types.${column.type}`),
    column.unreadableWeight
      ? t('grades.weightUnreadable', { text: column.unreadableWeight })
      : t('grades.weightValue', { weight: formatNumber(column.weight) }),
    column.date ? formatDate(column.date) : t('grades.noDate'),
  ];

  return (
    <>
      <CheckboxRow
        title={title}
        subtitle={column.isIncluded ? details.join(' · ') : t('leftOut')}
        value={column.isIncluded}
        onChange={(isIncluded) => onChange({ ...column, title, isIncluded })}
        accessory={
          <IconButton
            icon="create-outline"
            label={t('grades.editColumn', { title })}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && (
        <GradeColumnSheet
          column={{ ...column, title }}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function GradeColumnSheet({
  column,
  onChange,
  onClose,
}: GradeColumnProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['imports', 'grades', 'common']);
  const { formatNumber } = useFormat();
  const [edits, setEdits] = useDraftState<Partial<GradeColumn>>(['gradeColumn', column], {});
  const [weightText, setWeightText] = useDraftState(
    ['gradeColumnWeight', column],
    formatNumber(column.weight),
  );
  const draft = { ...column, ...edits };
  const title = draft.title.trim();
  const weight = parseWeight(weightText);

  const applyEdits = (): void => {
    if (weight === null || title === '') return;
    onChange({ ...draft, title, weight, unreadableWeight: '' });
    onClose();
  };

  return (
    <Sheet
      title={column.title}
      dirty={Object.keys(edits).length > 0 || weight !== column.weight}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={applyEdits} />}
    >
      <TextField
        label={t('grades.columnTitle')}
        value={draft.title}
        error={title === '' ? t('grades.titleMissing') : null}
        onChangeText={(text) => setEdits({ ...edits, title: text })}
      />
      <ChoiceChips
        label={t('grades.type')}
        options={ASSESSMENT_TYPES.map((type) => ({
          value: type,
          label: t(`grades:types.${type}`),
        }))}
        value={draft.type}
        onChange={(type) => setEdits({ ...edits, type })}
      />
      <DateField
        label={t('grades.date')}
        value={draft.date}
        onChange={(date) => setEdits({ ...edits, date })}
      />
      <TextField
        label={t('grades.weight')}
        inputMode="decimal"
        value={weightText}
        error={weight === null ? t('grades.weightInvalid') : null}
        onChangeText={setWeightText}
      />
    </Sheet>
  );
}
