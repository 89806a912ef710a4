import { useState, type ReactElement } from 'react';

import { countGradesBlockingScale, GRADE_SCALES } from '../../domain/grading/scales';
import type { GradeScale, SchoolClass } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { loadClassRecords } from '../../store/records/thunks';
import { ChoiceChips } from '../fields/ChoiceChips';

interface GradeScaleFieldProps {
  /** Absent for a class that is being created. */
  schoolClass?: SchoolClass;
  value: GradeScale;
  onChange: (scale: GradeScale) => void;
}

/** Chooses a class's scale. It refuses one that would reinterpret existing grades, and says why. */
export function GradeScaleField({
  schoolClass,
  value,
  onChange,
}: GradeScaleFieldProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const dispatch = useAppDispatch();
  const [error, setError] = useState<string>();

  const validateScale = async (scale: GradeScale): Promise<string | undefined> => {
    if (!schoolClass) return undefined;
    const records = await dispatch(loadClassRecords(schoolClass.id, ['grades', 'reportGrades']));
    const count = countGradesBlockingScale(records, scale);
    return count > 0 ? t('settings.scaleLocked', { count }) : undefined;
  };

  const selectScale = async (scale: GradeScale): Promise<void> => {
    const message = await validateScale(scale).catch(() => t('common:error.title'));
    setError(message);
    if (!message) onChange(scale);
  };

  return (
    <ChoiceChips
      label={t('settings.scale')}
      options={GRADE_SCALES.map((scale) => ({ value: scale, label: t(`scales.${scale}`) }))}
      value={value}
      error={error}
      onChange={selectScale}
    />
  );
}
