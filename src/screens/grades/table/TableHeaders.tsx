import { memo, type ReactElement } from 'react';

import { Box, Text, Touchable } from '../../../components';
import { fonts, spacing } from '../../../config/tokens';
import { isFailing } from '../../../domain/grading/scales';
import type { Assessment, GradeScale, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useFormat } from '../../../hooks/useFormat';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { createStyles } from '../../../hooks/useTheme';
import { useTranslation } from '../../../i18n/useTranslation';
import { HEADER_HEIGHT, MAX_FONT_SCALE, ROW_HEIGHT, type ColumnWidths } from './tableMetrics';

interface RowHeaderProps {
  student: Student;
  average: number | null;
  scale: GradeScale;
  widths: ColumnWidths;
  isSelected: boolean;
  onOpenStudent: (student: Student) => void;
  onOpenAverage: (student: Student) => void;
}

interface ColumnHeaderProps {
  assessment: Assessment;
  isSelected: boolean;
  onOpen: (assessment: Assessment) => void;
}

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

export const TableCorner = memo(function TableCorner({
  widths,
}: {
  widths: ColumnWidths;
}): ReactElement {
  const { t } = useTranslation('grades');
  const styles = useStyles();
  return (
    <Box style={[styles.rowHeader, styles.corner]}>
      <Text {...LINE_PROPS} variant="label" color="textSecondary" style={styles.name}>
        {t('table.student')}
      </Text>
      <Text
        {...LINE_PROPS}
        aria-hidden
        variant="label"
        color="textSecondary"
        align="center"
        style={{ width: widths.average }}
      >
        Ø
      </Text>
    </Box>
  );
});

export const MeanRowHeader = memo(function MeanRowHeader(): ReactElement {
  const { t } = useTranslation('grades');
  const styles = useStyles();
  return (
    <Box style={[styles.rowHeader, styles.meanRowHeader]}>
      <Text {...LINE_PROPS} variant="label" color="textSecondary" style={styles.name}>
        {t('table.mean')}
      </Text>
    </Box>
  );
});

export const RowHeader = memo(function RowHeader({
  student,
  average,
  scale,
  widths,
  isSelected,
  onOpenStudent,
  onOpenAverage,
}: RowHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('grades');
  const averageText = useGradeFormat().formatAverage(average);
  const name = formatStudentName(student);
  return (
    <Box style={[styles.rowHeader, isSelected && styles.selected]}>
      <Touchable
        aria-label={name}
        onPress={() => onOpenStudent(student)}
        style={[styles.target, styles.name]}
      >
        <Text {...LINE_PROPS} variant="caption" style={styles.lastName}>
          {student.lastName || student.firstName}
        </Text>
        {Boolean(student.lastName && student.firstName) && (
          <Text {...LINE_PROPS} variant="label" color="textSecondary">
            {student.firstName}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={`${t('average.label')}, ${name}: ${averageText}`}
        onPress={() => onOpenAverage(student)}
        style={[styles.target, { width: widths.average }]}
      >
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="captionStrong"
          align="center"
          color={average !== null && isFailing(average, scale) ? 'error' : 'primary'}
        >
          {averageText}
        </Text>
      </Touchable>
    </Box>
  );
});

export const ColumnHeader = memo(function ColumnHeader({
  assessment,
  isSelected,
  onOpen,
}: ColumnHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { formatDecimal } = useGradeFormat();
  const { title, type, date, weight } = assessment;
  return (
    <Touchable
      onPress={() => onOpen(assessment)}
      style={[
        styles.target,
        styles.columnHeader,
        type === 'exam' && styles.exam,
        isSelected && styles.selected,
      ]}
    >
      <Text {...LINE_PROPS} numberOfLines={2} variant="label" align="center" style={styles.title}>
        {title}
      </Text>
      <Text
        {...LINE_PROPS}
        variant="label"
        color="textSecondary"
        align="center"
        style={styles.details}
      >
        {formatDate(date, 'dayMonth')}
        {weight !== 1 && ` ×${formatDecimal(weight)}`}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  rowHeader: {
    // Moving the selection then repaints two rows and not the whole column.
    isolation: 'isolate',
    flexDirection: 'row',
    height: ROW_HEIGHT,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    borderRightWidth: 1,
    borderRightColor: colors.controlBorder,
  },
  corner: {
    height: HEADER_HEIGHT,
    alignItems: 'center',
    backgroundColor: colors.inputFill,
    borderBottomColor: colors.controlBorder,
  },
  meanRowHeader: { alignItems: 'center', backgroundColor: colors.inputFill },
  columnHeader: {
    flex: 1,
    height: HEADER_HEIGHT,
    paddingHorizontal: 1,
    backgroundColor: colors.inputFill,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    borderBottomWidth: 1,
    borderBottomColor: colors.controlBorder,
  },
  exam: { borderBottomWidth: 3, borderBottomColor: colors.primary },
  selected: { backgroundColor: colors.tint },
  target: { justifyContent: 'center', outlineOffset: -3 },
  name: { flex: 1, paddingLeft: spacing.md },
  lastName: { fontFamily: fonts.medium, lineHeight: 18 },
  title: { letterSpacing: -0.4 },
  details: { fontFamily: fonts.regular, letterSpacing: -0.3 },
}));
