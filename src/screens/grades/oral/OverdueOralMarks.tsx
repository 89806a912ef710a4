import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Box, Chip, Text } from '../../../components';
import { spacing } from '../../../config/tokens';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useFormat } from '../../../hooks/useFormat';
import type { OralMarks } from '../../../hooks/useOralMarks';
import { useTranslation } from '../../../i18n/useTranslation';

interface OverdueOralMarksProps {
  oralMarks: OralMarks;
  students: readonly Student[];
  onSelect: (student: Student) => void;
}

export function OverdueOralMarks({
  oralMarks,
  students,
  onSelect,
}: OverdueOralMarksProps): ReactElement | null {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormat();
  const overdueStudents = [...oralMarks.overdueStudentIds].flatMap((studentId) =>
    students.filter(({ id }) => id === studentId),
  );
  if (overdueStudents.length === 0) return null;

  const formatLastMark = ({ id }: Student): string => {
    const date = oralMarks.lastMarkDates.get(id);
    return date ? t('oral.lastMark', { date: formatDate(date, 'dayMonth') }) : t('oral.noMark');
  };

  // The chips scroll instead of wrapping, so that the students below stay in place after a mark.
  return (
    <Box role="group" aria-label={t('oral.overdue')}>
      <Text variant="label" color="textSecondary">
        {t('oral.overdue')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {overdueStudents.map((student) => (
          <Chip
            key={student.id}
            icon="hourglass-outline"
            label={`${formatStudentName(student)} · ${formatLastMark(student)}`}
            onPress={() => onSelect(student)}
          />
        ))}
      </ScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
});
