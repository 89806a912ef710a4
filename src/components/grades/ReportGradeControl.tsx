import { useState, type ReactElement } from 'react';

import { radii, sizes, spacing } from '../../config/tokens';
import { buildReportGradeChanges, findReportGrade } from '../../domain/grading/reportGrades';
import type { ReportGrade, Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useClassRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Touchable } from '../primitives/Touchable';
import { Text } from '../Text';
import { GradePickerSheet } from './GradePickerSheet';

interface ReportGradeControlProps {
  classId: string;
  student: Student;
  term: ReportGrade['term'];
}

/** Shows the report grade of one half-year and lets the teacher set it. It suggests no value. */
export function ReportGradeControl({
  classId,
  student,
  term,
}: ReportGradeControlProps): ReactElement | null {
  const { t } = useTranslation('grades');
  const styles = useStyles();
  const { formatGrade } = useGradeFormat();
  const save = useSave();
  const records = useClassRecords(classId, ['reportGrades']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!records) return null;

  const scale = records.schoolClass.gradeScale;
  const key = { studentId: student.id, term };
  const value = findReportGrade(records, key)?.value;
  const name = formatStudentName(student);
  const termName = t(`reportGrade.term${term}`);
  const formatValue = (gradeValue: number | null): string =>
    gradeValue === null ? t('reportGrade.notSet') : formatGrade(gradeValue, scale);

  const saveValue = (newValue: number | null): Promise<boolean> =>
    save((context) => buildReportGradeChanges(records, key, newValue, context), {
      undoMessage: t('reportGrade.saved', { name, grade: formatValue(newValue) }),
    });

  return (
    <>
      <Touchable
        aria-label={t('reportGrade.label', {
          name,
          term: termName,
          grade: formatValue(value ?? null),
        })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.control, value === undefined ? styles.unset : styles.set]}
      >
        <Text
          variant={value === undefined ? 'label' : 'bodyStrong'}
          color={value === undefined ? 'primary' : 'text'}
        >
          {value === undefined ? t('reportGrade.set') : formatValue(value)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <GradePickerSheet
          draftKey={['reportGrade', student.id, term]}
          title={name}
          subtitle={t('reportGrade.subtitle', { term: termName })}
          scale={scale}
          value={value}
          onSave={saveValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  unset: { borderStyle: 'dashed' },
  set: { backgroundColor: colors.tint },
}));
